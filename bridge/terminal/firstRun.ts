/** The questions of an event's first run: what it is, and what its lists' columns hold. */

import { join } from 'node:path';
import { intro, outro } from '@clack/prompts';
import { eventSettings, settingsFor, type EventSettings } from '../folder/eventFile';
import { FILES } from '../folder/layout';
import { listFiles } from '../folder/listFiles';
import { readSaved } from '../folder/readSaved';
import { COLUMN_USES, USE_LABELS, type AssignedColumns } from '../lists/columnUses';
import { listTable, readList, findSampleCell } from '../lists/readList';
import { quoted } from '../sheets/plainText';
import { refusalOf } from '../sheets/problems';
import { dateQuestion } from '../tower/questions';
import { askFor, choose, show } from './prompts';
import { columnLines } from './wording';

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

/** `shown` holds the headers already gone through, since a series has many lists of one shape. */
async function assignColumns(
  file: string,
  text: string,
  columns: AssignedColumns,
  shown: Set<string>,
) {
  let table = listTable(text, columns);
  const headers = table.header.cells.join();
  if (shown.has(headers)) return;
  shown.add(headers);

  for (;;) {
    show(`The columns of ${file}`, columnLines(table));
    const filled = table.columns.flatMap((column) => {
      const sample = findSampleCell(table, column);
      const verb = column.use === 'ignore' ? 'Assign' : 'Change';
      return column.header && sample
        ? { column, label: `${verb} ${column.header}`, hint: quoted(sample) }
        : [];
    });
    const ignored = filled.filter(({ column }) => column.use === 'ignore');
    const options = [
      { label: 'Yes, go on', column: undefined },
      ...new Set([...ignored, ...filled]),
    ];
    const { column } = answered(await choose('Are these columns right?', options));
    if (!column) return;
    const uses = COLUMN_USES.map((use) => ({ use, label: USE_LABELS[use] }));
    columns[column.header] = answered(await choose(`What does ${column.header} hold?`, uses)).use;
    table = listTable(text, columns);
  }
}

/** Asks only for what `given` leaves open. */
export async function askFirstRun(
  folder: string,
  given: Partial<EventSettings>,
): Promise<EventSettings> {
  const settings = settingsFor(folder, given);
  intro('A new Gatehand event. Press Enter to take a suggestion.');
  for (const [field, message] of ASKED) {
    if (field in given) continue;
    const answer = await askFor(message, eventSettings.shape[field], String(settings[field]));
    Object.assign(settings, { [field]: answered(answer) });
  }

  const shown = new Set<string>();
  for (const file of listFiles(folder)) {
    try {
      const { text } = readSaved(join(folder, file));
      await assignColumns(file, text, settings.columns, shown);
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
