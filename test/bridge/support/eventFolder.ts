/** An event's folder, as its operator handles it. It is removed when the test ends. */

import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import Papa from 'papaparse';
import { onTestFinished } from 'vitest';

export const LIST = 'entries/entries.csv';

/** Races 1 and 3 are 250 B, and 2 and 4 are Vet 30+. Jo Smith rides in both classes. */
export const SUNDAY = `No,Class,First Name,Last Name,Hometown,Bike,Member Number,Transponder
23,250 B,Jo,Smith,Millville,Honda,4400771,1234567
7,250 B,José,Muñoz,Elko,Yamaha,4400772,2000007
41,250 B,Sam,Okafor,Ames,KTM,,2000041
52,250 B,Kit,Larsen,Fargo,KTM,,2000052
68,250 B,Max,Dubois,Hudson,Suzuki,,2000068
23,Vet 30+,Jo,Smith,Millville,Honda,4400771,1234567
07,Vet 30+,Ada,Berg,Brook Park,Kawasaki,4400773,2000107
118,Vet 30+,Ivy,Novak,Mankato,GasGas,,2000118
905,Vet 30+,Rex,Hale,Kellogg,Honda,,2000905
`;

export const without = (text, ...names) =>
  text.replace(/^.*\n/gm, (line) => (names.some((name) => line.includes(name)) ? '' : line));

export function eventFolder(files = { [LIST]: SUNDAY }) {
  const path = mkdtempSync(join(tmpdir(), 'gatehand-event-'));
  onTestFinished(() => rmSync(path, { recursive: true, force: true }));
  const at = (file) => join(path, file);

  const folder = {
    path,
    at,
    has: (file) => existsSync(at(file)),
    text: (file) => readFileSync(at(file), 'utf8'),
    rows: (file) => Papa.parse(folder.text(file), { header: true, skipEmptyLines: true }).data,
    remove: (file) => rmSync(at(file), { recursive: true }),
    /** The file system's own stamp is too coarse to order a save after a tap just before it. */
    save(file, content, savedAt = new Date(Date.now() + 1)) {
      mkdirSync(dirname(at(file)), { recursive: true });
      writeFileSync(at(file), Array.isArray(content) ? `${Papa.unparse(content)}\r\n` : content);
      utimesSync(at(file), savedAt, savedAt);
    },
    edit: (file, from, to) => folder.save(file, folder.text(file).replaceAll(from, to)),
    /** A race's plates in lineups.csv. */
    gate: (race) =>
      folder
        .rows('lineups.csv')
        .filter((row) => row.Race === String(race))
        .map((row) => row.No),
    /** Types new pick numbers into `rows`, and saves them as lineups.csv. */
    reorder(race, plates, rows = folder.rows('lineups.csv')) {
      const picked = (row) => ({ ...row, Pick: plates.indexOf(row.No) + 1 });
      folder.save(
        'lineups.csv',
        rows.map((row) => (row.Race === String(race) ? picked(row) : row)),
      );
    },
  };
  for (const [file, content] of Object.entries(files)) folder.save(file, content);
  return folder;
}
