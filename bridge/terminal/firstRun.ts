/** The questions of an event's first run: what it is, and what its lists' columns hold. */

import { join } from 'node:path';
import { intro, outro } from '@clack/prompts';
import { eventSettings, settingsFor, type EventSettings } from '../folder/eventFile';
import { FILES } from '../folder/layout';
import { listFiles } from '../folder/listFiles';
import { readSaved } from '../folder/readSaved';
import { missingColumns, type Column } from '../lists/columns';
import { COLUMN_USES, USE_LABELS, type AssignedColumns } from '../lists/columnUses';
import { listTable, readList, type ListTable } from '../lists/readList';
import { refusalOf } from '../sheets/problems';
import { dateQuestion } from '../tower/questions';
import { summarizeColumns } from './columnSummary';
import { inColumns } from './print';
import { askFor, choose } from './prompts';

const ASKED = [
  ['name', "What is the event's name?"],
  ['date', 'On what date is it?'],
  ['track', 'At which track?'],
  ['gateSize', 'How many riders does the starting gate hold?'],
] as const;

function answered<Answer>(answer: Answer | undefined): Answer {
  if (answer === undefined) throw new Error('Stopped. Nothing was saved or published.');
  return answer;
}

/** Returns the column to reassign, or undefined when the operator is done with `file`. */
async function selectColumn(file: string, table: ListTable, previous: Column | undefined) {
  const missing = missingColumns(table.columns);
  const isUsable = missing.length === 0;
  const summary = summarizeColumns(table);
  const labels = inColumns(summary.map(({ cells }) => cells));
  const options = [
    { label: isUsable ? 'Yes, go on' : 'Skip this list', column: undefined },
    // Assignments are stored by header, so a column without one cannot be assigned.
    ...summary.map(({ column }, index) => ({
      label: labels[index] ?? '',
      column,
      disabled: !column.header,
    })),
  ];
  const message = isUsable
    ? `Is ${file} read right? Choose a column to change it.`
    : `Which column of ${file} holds the rider's ${missing[0]}?`;
  const cursorIndex = options.findIndex(({ column }) => column?.index === previous?.index);
  return answered(await choose(message, options, Math.max(cursorIndex, 0))).column;
}

/** Skips a file whose header row is in `seenHeaders`, since a series has many lists of one layout. */
async function assignColumns(
  file: string,
  text: string,
  columns: AssignedColumns,
  seenHeaders: Set<string>,
): Promise<void> {
  const headers = listTable(text, columns).header.cells.join();
  if (seenHeaders.has(headers)) return;
  seenHeaders.add(headers);

  const uses = COLUMN_USES.map((use) => ({ use, label: USE_LABELS[use] }));
  let column = await selectColumn(file, listTable(text, columns), undefined);
  while (column) {
    const message = `What does ${column.header} hold? Esc goes back.`;
    const choice = await choose(message, uses, COLUMN_USES.indexOf(column.use));
    if (choice && choice.use !== column.use) columns[column.header] = choice.use;
    column = await selectColumn(file, listTable(text, columns), column);
  }
}

/** Asks only for what `given` leaves open. */
export async function askFirstRun(
  folder: string,
  given: Partial<EventSettings>,
): Promise<EventSettings> {
  const settings = settingsFor(folder, given);
  intro('Set up the event. Press Enter to take a suggestion.');
  for (const [field, message] of ASKED) {
    if (field in given) continue;
    const answer = await askFor(message, eventSettings.shape[field], String(settings[field]));
    Object.assign(settings, { [field]: answered(answer) });
  }

  const seenHeaders = new Set<string>();
  for (const file of listFiles(folder)) {
    try {
      const { text } = readSaved(join(folder, file));
      await assignColumns(file, text, settings.columns, seenHeaders);
      const { doubtfulDate } = readList(file, text, settings);
      if (!doubtfulDate) continue;
      const question = dateQuestion(doubtfulDate, (order) => (settings.dates = order));
      answered(await choose(question.text, question.choices)).choose();
    } catch (error) {
      // The reading that follows reports a list that can't be used.
      refusalOf(file, error);
    }
  }
  outro(`The answers are kept in ${FILES.event}.`);
  return settings;
}
