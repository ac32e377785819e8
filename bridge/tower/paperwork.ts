/** Writes lineups.csv and out/. A file that a spreadsheet has locked is tried again on each turn. */

import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { UnappliedChange } from '../../domain/desktop/api';
import { FILES } from '../folder/layout';
import { replaceFile } from '../folder/storedFiles';
import { lineupRows } from '../lineups/lineupRows';
import { appendChanges } from '../out/changesFile';
import { changeLine } from '../out/changeWords';
import { buildCompetitorRows } from '../out/competitors';
import { checkInRows, resultRows } from '../out/reports';
import { BYTE_ORDER_MARK, csvText } from '../sheets/csvText';
import { keptUntilChange, programAt, type Desk } from './desk';

const LOCKED = ['EBUSY', 'EPERM', 'EACCES'];

export function openPaperwork(desk: Desk, replaceLineups: (text: string) => void) {
  const { folder, book } = desk;
  const written = new Map<string, string>();
  const unwritten = new Map<string, string>();
  let told = new Set<string>();

  const sheets = keptUntilChange(desk, () => {
    const program = programAt(desk);
    const reports = new Map<string, string>();
    if (desk.roster) {
      reports.set(
        FILES.competitors,
        csvText(buildCompetitorRows(desk.roster, program, desk.settings.columns)),
      );
      reports.set(FILES.checkIn, csvText(checkInRows(desk.roster, program)));
    }
    for (const { accepted } of book.ledger.motos) {
      if (accepted) reports.set(accepted.file, csvText(resultRows(accepted.result, program)));
    }
    const lineups = lineupRows(book.ledger, program);
    return { reports, lineups: lineups.length > 1 ? csvText(lineups) : undefined };
  });

  function attempt(file: string, write: (path: string) => void): boolean {
    try {
      write(join(folder, file));
      unwritten.delete(file);
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (!code) throw error;
      const cause = LOCKED.includes(code) ? '. Close it in your spreadsheet' : ` (${code})`;
      unwritten.set(file, `Waiting to write ${file}${cause}.`);
    }
    return !unwritten.has(file);
  }

  return {
    waiting: () => [...unwritten.values()],

    writeLineups(): void {
      const { lineups } = sheets();
      if (lineups) attempt(FILES.lineups, () => replaceLineups(lineups));
    },

    writeReports(): void {
      for (const [file, text] of sheets().reports) {
        attempt(file, (path) => {
          if (written.get(file) !== text || !existsSync(path))
            replaceFile(path, BYTE_ORDER_MARK + text);
          written.set(file, text);
        });
      }
    },

    /** Whether they are now on the disk. They are printed once, either way. */
    logChanges(changes: UnappliedChange[]): boolean {
      const program = programAt(desk);
      for (const change of changes)
        if (!told.has(change.id)) desk.tell(changeLine(change, program));
      told = new Set(changes.map(({ id }) => id));
      return attempt(FILES.changes, (path) => appendChanges(path, changes, program));
    },
  };
}
