import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { understand } from '../../bridge/commands/read';
import { readSaved } from '../../bridge/folder/readSaved';
import { ledgerShape, newLedger } from '../../bridge/ledger/ledger';
import { programOf } from '../../bridge/ledger/program';
import { publicationOf } from '../../bridge/ledger/publication';
import { takeLists } from '../../bridge/ledger/takeLists';
import { drawMotos } from '../../bridge/lineups/draw';
import { lineupRows } from '../../bridge/lineups/lineupRows';
import { readLineups } from '../../bridge/lineups/readLineups';
import { seatLateEntries } from '../../bridge/lineups/seating';
import { takeLineups } from '../../bridge/lineups/takeLineups';
import { csvText } from '../../bridge/sheets/csvText';
import { refusalOf } from '../../bridge/sheets/problems';
import { printable } from '../../bridge/terminal/print';
import { readLists } from '../../bridge/tower/listIntake';
import { publishRequest, sightingsRequest } from '../../domain/desktop/api';
import { mergePublish } from '../../domain/desktop/publish';
import { racerDetails } from '../../domain/fields';
import { emptyDay } from '../../domain/raceDay';
import { eventFolder, LIST, SUNDAY } from './support/eventFolder';
import { competitor, crossing, feedText, replay, run } from './support/feed';

fc.configureGlobal({ seed: 23, numRuns: 400 });

const EVENT = { name: 'Sunday', date: '2025-06-14', track: '', gateSize: 3, columns: {} };
const AWKWARD = [
  '',
  ' ',
  '"',
  '""',
  ',',
  ';',
  '\t',
  '\n',
  '\r',
  '\0',
  '\ud800',
  '\ufeff',
  '\x1b[2J',
  '\x9b',
  '=1+1',
  '@A1',
  '-',
  "'",
  '#',
  '__proto__',
  'constructor',
  '1e999',
  '03/04/25',
  '99999',
  'No',
  'Name',
];
const cell = fc.oneof(
  fc.array(fc.constantFrom(...AWKWARD), { maxLength: 3 }).map((parts) => parts.join('')),
  fc.constantFrom('1', '2', '23', '07', 'Jo Smith', '250 B', 'Moto 1'),
  fc.string({ unit: 'binary' }),
);

/** The text with pieces of it replaced. */
const damaged = (text) =>
  fc
    .array(fc.tuple(fc.nat(text.length), fc.nat(12), cell), { maxLength: 6 })
    .map((cuts) =>
      cuts.reduce(
        (soFar, [at, length, piece]) => soFar.slice(0, at) + piece + soFar.slice(at + length),
        text,
      ),
    );

function orRefused(read) {
  try {
    read();
  } catch (error) {
    expect(refusalOf(LIST, error).message).toMatch(/\.$/);
  }
}

function takeList(ledger, text) {
  const { lists, riders } = readLists(
    [{ file: LIST, read: () => ({ text, savedAt: 1 }) }],
    ledger.lists,
    EVENT,
  );
  takeLists(ledger, lists, riders, new Map());
  drawMotos(ledger, EVENT.gateSize);
  seatLateEntries(ledger);
  return ledger;
}

/** The ledger can be stored and opened again, and the server's own rules take what it publishes. */
function expectSound(ledger) {
  const reopened = ledgerShape.parse(JSON.parse(JSON.stringify(ledger)));
  const publish = publishRequest.parse(publicationOf(reopened, EVENT));
  const context = { idOf: (_table, id) => id, publishId: 'p', copies: new Map(), now: new Date() };
  const { changes } = mergePublish(emptyDay({ id: 'event', ...EVENT }), publish, context);
  expect(changes.entries).toHaveLength(ledger.entries.length);
}

test('any bytes give valid entries or a refusal', () => {
  const folder = eventFolder();
  fc.assert(
    fc.property(fc.oneof(fc.uint8Array({ size: 'medium' }), damaged(SUNDAY)), (content) => {
      folder.save(LIST, content);
      orRefused(() => {
        const { entries } = understand(LIST, readSaved(folder.at(LIST)).text, EVENT);
        for (const { className: _className, ...details } of entries) racerDetails.parse(details);
      });
    }),
  );
});

test('every row below the header gives an entry or a problem', () => {
  const rows = fc.array(fc.array(cell, { minLength: 5, maxLength: 5 }), { minLength: 1 });
  fc.assert(
    fc.property(rows, (cells) => {
      const numbered = cells.map((row, index) => [index, ...row]);
      const text = Papa.unparse([
        ['No', 'Name', 'Class', 'Transponder', 'AMA #', 'Expires'],
        ...numbered,
      ]);
      const { entries, problems } = understand(LIST, text, EVENT);
      const notEntered = problems.filter(({ message }) => message.includes('is not entered.'));
      expect(entries.length + notEntered.length).toBe(cells.length);
    }),
  );
});

test('any run of saves leaves a sound ledger, which reading the last save again leaves alone', () => {
  fc.assert(
    fc.property(fc.array(damaged(SUNDAY), { minLength: 1, maxLength: 4 }), (saves) => {
      const ledger = [SUNDAY, ...saves].reduce(takeList, newLedger());
      expectSound(ledger);
      expect(takeList(structuredClone(ledger), saves.at(-1))).toEqual(ledger);
    }),
  );
});

test('the line-ups of any list read back as they were written', () => {
  fc.assert(
    fc.property(damaged(SUNDAY), (text) => {
      const ledger = takeList(newLedger(), text);
      fc.pre(ledger.entries.length > 0);
      const program = programOf(ledger);
      const { motos, problems } = readLineups(
        csvText(lineupRows(ledger, program)),
        ledger,
        program,
      );
      expect(problems).toEqual([]);
      expect(motos.map(({ picks }) => picks)).toEqual(ledger.motos.map(({ picks }) => picks));
    }),
  );
});

test('any lineups.csv is refused or leaves a sound ledger', () => {
  const drawn = takeList({ ...newLedger(), eventId: 'event' }, SUNDAY);
  fc.assert(
    fc.property(
      damaged(csvText(lineupRows(drawn, programOf(drawn)))),
      fc.boolean(),
      (text, mayRemove) => {
        const ledger = structuredClone(drawn);
        orRefused(() =>
          takeLineups(ledger, readLineups(text, ledger, programOf(ledger)).motos, mayRemove),
        );
        seatLateEntries(ledger);
        expectSound(ledger);
      },
    ),
  );
});

test.each(['"', '""', ',"', '"a', ' ', ', ', '\n', '(', '1', 'A ', '1/', '\x1b[1;'])(
  'a megabyte of %j is read or refused without hanging',
  (piece) => {
    const flood = piece.repeat(2 ** 20 / piece.length);
    for (const text of [
      flood,
      `No,Name,Expires\n1,${flood}\n`,
      `No,Name,Expires\n1,Jo,${flood}\n`,
    ]) {
      orRefused(() => expect(understand(LIST, text, EVENT).entries.length).toBeLessThan(2));
    }
    expect(replay([`$A,${flood}`, flood, '\r\n']).seen).toEqual([]);
  },
);

test('any feed gives only valid sightings, and the same ones wherever its chunks end', () => {
  const feed = feedText(
    [1, 2].flatMap((id) => [run(id), crossing(7), competitor(7, 1000 + id), crossing(7), run(95)]),
  );
  fc.assert(
    fc.property(damaged(feed), fc.integer({ min: 1, max: 40 }), (text, size) => {
      const { sightings, seen } = replay([text]);
      sightingsRequest.parse({ sightings });
      expect(replay(text.match(new RegExp(`[^]{1,${size}}`, 'g'))).seen).toEqual(seen);
    }),
  );
});

test('any text stays one inert cell in a sheet, and one inert line on the screen', () => {
  fc.assert(
    fc.property(cell, (text) => {
      const { data } = Papa.parse(csvText([['x', text]]).trimEnd(), { delimiter: ',' });
      expect(data).toEqual([['x', expect.not.stringMatching(/^\s*[-=+@]|\p{Cc}/u)]]);
      expect(printable([text])).not.toMatch(/\p{Cc}|\p{Bidi_Control}/u);
    }),
  );
});
