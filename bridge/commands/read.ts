/** `bridge read`: shows how one list is understood, and publishes nothing. */

import { basename, dirname, resolve } from 'node:path';
import { formatName } from '../../domain/names';
import { counted } from '../../domain/wording';
import { settingsFor } from '../folder/eventFile';
import { FILES } from '../folder/layout';
import { readSaved } from '../folder/readSaved';
import { detailsOf } from '../ledger/takeLists';
import { listTable, readList, type ListHabits } from '../lists/readList';
import { gatherRiders } from '../lists/riders';
import { problemLine, refusalOf } from '../sheets/problems';
import { COLUMN_SUMMARY_HEADERS, summarizeColumns } from '../terminal/columnSummary';
import { inColumns, print, printJson } from '../terminal/print';
import { answersIn, type EventFlags } from './eventOptions';

/** In the order of the rows, each with its rider's fields as they would be published. */
export function understand(file: string, text: string, habits: ListHabits) {
  const list = readList(file, text, habits);
  const { riders, problems } = gatherRiders(list.rows);
  const byRow = (a: { row?: number }, b: { row?: number }) => (a.row ?? 0) - (b.row ?? 0);
  return {
    entries: riders
      .flatMap(({ cells, rows }) => rows.map((row) => ({ ...row, cells })))
      .sort(byRow)
      .map(({ cells, className }) => ({ ...detailsOf(cells), className })),
    problems: [...list.problems, ...problems].sort(byRow),
  };
}

/** A list inside an event's folder is read with that event's answers. */
function habitsFor(path: string, flags: EventFlags): ListHabits {
  const home = dirname(resolve(path));
  const given = answersIn(flags);
  return basename(home) === FILES.entries
    ? settingsFor(dirname(home), given)
    : { columns: {}, ...given };
}

export function readCommand(path: string, flags: EventFlags): void {
  const file = basename(path);
  const habits = habitsFor(path, flags);
  try {
    const { text } = readSaved(path);
    const { entries, problems } = understand(file, text, habits);
    if (entries.length === 0) process.exitCode = 1;
    if (flags.json) return printJson({ entries, problems });
    const rows = entries.map((entry) => [
      entry.className,
      entry.number,
      formatName(entry, 'lastFirst'),
      entry.bikeBrand,
      entry.transponderId,
      entry.memberNumber,
      entry.memberExpiry ?? '',
    ]);
    const columns = summarizeColumns(listTable(text, habits.columns));
    print([
      ...inColumns([COLUMN_SUMMARY_HEADERS, ...columns.map(({ cells }) => cells)]),
      '',
      ...inColumns([['Class', 'No', 'Rider', 'Bike', 'Transponder', 'Member', 'Expires'], ...rows]),
      '',
      ...problems.map(problemLine),
      `${counted(entries.length, 'entry', 'entries')}, ${counted(problems.length, 'problem')}.`,
    ]);
  } catch (error) {
    const problem = refusalOf(file, error);
    if (flags.json) printJson({ entries: [], problems: [problem] });
    throw new Error(problemLine(problem));
  }
}
