/** Takes in lineups.csv, or draws it where it is absent, and seats whoever it leaves out. */

import { hasStarted } from '../../domain/lineups';
import { counted, listed } from '../../domain/wording';
import { FILES } from '../folder/layout';
import type { SavedFile } from '../folder/savedFiles';
import type { Ledger } from '../ledger/ledger';
import { looksAccidental } from '../ledger/withdrawals';
import { drawMotos } from '../lineups/draw';
import { readLineups } from '../lineups/readLineups';
import { seatLateEntries } from '../lineups/seating';
import { picksLost, takeLineups } from '../lineups/takeLineups';
import { problemLine, refusalOf, type Problem } from '../sheets/problems';
import { programAt, type Desk, type Question } from './desk';

export interface LineupsReading {
  /** Whether the ledger holds all that the file says, so that writing over it loses nothing. */
  taken: boolean;
  problems: Problem[];
  /** The picks that it would remove, where that waits for a yes. */
  lost?: number;
  news: string[];
}

/** The operator's answer about a file that was not taken. */
export type LineupsAnswer = 'yes' | 'rewrite';

const TAKEN: LineupsReading = { taken: true, problems: [], news: [] };

function takeFile(desk: Desk, ledger: Ledger, text: string, confirmed: boolean): LineupsReading {
  if (text && text === ledger.lineupsText) return TAKEN;
  const { motos, problems, passedOver } = readLineups(text, ledger, programAt(desk));
  const { lost, fromTheEnd } = picksLost(ledger, motos);
  const taken = problems.length === 0 && (confirmed || !looksAccidental(lost, fromTheEnd));
  const before = JSON.stringify(ledger.motos);
  takeLineups(ledger, motos, taken);
  if (!taken) return { taken, problems, lost: problems.length > 0 ? undefined : lost, news: [] };

  ledger.lineupsText = text;
  const outcome =
    JSON.stringify(ledger.motos) === before
      ? `${FILES.lineups} changes nothing. Its Race and Pick numbers set the order, wherever the rows stand.`
      : `Took the changes in ${FILES.lineups}.`;
  return { taken, problems: [], news: [outcome, ...passedOver.map(problemLine)] };
}

/** Deleting the file asks for a new draw, until racing begins. After that it is only written again. */
function takeAbsence(ledger: Ledger): LineupsReading {
  const redraw = ledger.lineupsText !== '' && !ledger.motos.some(hasStarted);
  ledger.lineupsText = '';
  if (redraw) {
    for (const moto of ledger.motos) moto.withdrawn = true;
    ledger.currentMotoId = null;
  }
  return TAKEN;
}

export function takeInLineups(
  desk: Desk,
  ledger: Ledger,
  saved: SavedFile | undefined,
  answer: LineupsAnswer | undefined,
): LineupsReading {
  let reading = TAKEN;
  try {
    if (!saved) reading = takeAbsence(ledger);
    else if (answer === 'rewrite') ledger.lineupsText = '';
    else reading = takeFile(desk, ledger, saved.read().text, answer === 'yes');
  } catch (error) {
    reading = { taken: false, problems: [refusalOf(FILES.lineups, error)], news: [] };
  }

  const isFirstDraw = ledger.motos.every((moto) => moto.withdrawn);
  const drawn = isFirstDraw && !reading.taken ? [] : drawMotos(ledger, desk.settings.gateSize);
  seatLateEntries(ledger);
  if (drawn.length === 0) return reading;
  const draw = isFirstDraw
    ? `Drew the gate picks of ${counted(drawn.length, 'class', 'classes')} into ${FILES.lineups}.`
    : `Drew ${listed(drawn.map(programAt(desk).className))}, at the end of the race order in ${FILES.lineups}.`;
  return { ...reading, news: [...reading.news, draw] };
}

export function lineupsQuestion(
  { lost }: LineupsReading,
  answer: (given: LineupsAnswer) => void,
): Question {
  const choice = (word: LineupsAnswer, label: string) => ({
    word,
    label,
    choose: () => answer(word),
  });
  const rewrite = choice('rewrite', 'Write the file again, as the phones have it');
  if (lost === undefined) {
    return {
      text: `${FILES.lineups} has a problem. Correct it, or have it written again?`,
      details: [],
      choices: [rewrite],
    };
  }
  return {
    text: `Remove the ${counted(lost, 'gate pick')} that ${FILES.lineups} no longer has?`,
    details: [],
    choices: [rewrite, choice('yes', 'Yes, remove them')],
  };
}
