/** The live status at the foot of the terminal. */

import { styleText } from 'node:util';
import { dateInWords } from '../../domain/dates';
import { counted, dotted } from '../../domain/wording';
import { withoutControls } from '../sheets/plainText';
import type { RunningStatus } from '../tower/keepRunning';
import { getTerminalSize } from './screenLayout';
import { currentLine, feedLine, serverLine } from './wording';

type Tone = 'green' | 'yellow' | 'red' | 'bold' | 'reset';

const LABEL_WIDTH = 9;

function row(label: string, text: string, tone: Tone = 'reset'): string {
  return label.padEnd(LABEL_WIDTH) + styleText(tone, withoutControls(text));
}

function waitingLines({ results, questions, problems, unwritten }: RunningStatus): string[] {
  return [
    ...(results.length > 0 ? [`${counted(results.length, 'result')} to review. Press R.`] : []),
    ...questions.map(({ text }) => `${text} Press A.`),
    ...(problems.length > 0
      ? [`${counted(problems.length, 'problem')} in the files. Press L to list.`]
      : []),
    ...unwritten,
  ];
}

function checkInLine({ roster, published }: RunningStatus): string {
  const entries = roster?.entries.filter((entry) => !entry.withdrawn) ?? [];
  const arrived = entries.filter((entry) => entry.checkedIn).length;
  return published
    ? `${arrived} of ${counted(entries.length, 'entry', 'entries')}`
    : 'Not published yet';
}

/** `keys` are the ones that always work, each with what it does. */
export function statusPanel(status: RunningStatus, keys: [string, string][]): string {
  const { settings, trouble, feed, next } = status;
  const waiting = waitingLines(status);
  return [
    styleText('dim', '─'.repeat(Math.min(getTerminalSize().width, 100))),
    styleText(
      'bold',
      withoutControls(dotted([settings.name, dateInWords(settings.date), settings.track])),
    ),
    row('Server', serverLine(status), trouble ? 'red' : 'green'),
    ...(feed ? [row('Timing', feedLine(feed), feed.connected ? 'green' : 'red')] : []),
    row('Check-in', checkInLine(status)),
    row('Now', currentLine(status), 'bold'),
    ...(next ? [row('Next', next.name)] : []),
    ...waiting.map((line, index) => row(index === 0 ? 'Waiting' : '', line, 'yellow')),
    ...(waiting.length === 0 ? [row('Waiting', 'Nothing')] : []),
    '',
    keys
      .map(([key, does]) => `${styleText('inverse', ` ${key.toUpperCase()} `)} ${does}`)
      .join('  '),
  ].join('\n');
}
