/** Notices what the operator has saved, and takes it into the ledger whole or not at all. */

import { join } from 'node:path';
import { checked } from '../../domain/checked';
import { publishRequest } from '../../domain/desktop/api';
import { Refusal } from '../../domain/refusal';
import { saveSettings, storedSettings } from '../folder/eventFile';
import { FILES } from '../folder/layout';
import { folderWatch, saveMark } from '../folder/savedFiles';
import { replaceFile } from '../folder/storedFiles';
import { byId } from '../ledger/ledger';
import { publicationOf } from '../ledger/publication';
import { takeLists } from '../ledger/takeLists';
import { BYTE_ORDER_MARK } from '../sheets/csvText';
import { refusalOf, Unreadable, type Problem } from '../sheets/problems';
import type { Desk, Question } from './desk';
import {
  lineupsQuestion,
  takeInLineups,
  type LineupsAnswer,
  type LineupsReading,
} from './lineupIntake';
import { readLists } from './listIntake';
import { dateQuestion } from './questions';

const NO_LISTS: Problem = {
  file: FILES.entries,
  message: `There is no entry list yet. Save one as CSV into the event's ${FILES.entries} folder.`,
  refused: true,
};

export function openIntake(desk: Desk) {
  const watch = folderWatch(desk.folder);
  let refusals: Problem[] = [];
  let lists: { problems: Problem[]; doubtfulDate?: string } = { problems: [] };
  let lineups: (LineupsReading & { mark: string; answer?: LineupsAnswer }) | undefined;
  let overLimit = false;

  function readSettings(): Problem[] {
    try {
      desk.settings = { ...desk.settings, ...storedSettings(desk.folder) };
      return [];
    } catch (error) {
      return [refusalOf(FILES.event, error)];
    }
  }

  async function read(): Promise<void> {
    const saved = await watch.look(Boolean(lineups?.answer));
    if (!saved) return;
    refusals = [...readSettings(), ...(saved.lists.length === 0 ? [NO_LISTS] : [])];
    const answer = lineups?.mark === saved.lineupsMark ? lineups.answer : undefined;
    const reading =
      (saved.listsChanged || overLimit) &&
      readLists(saved.lists, desk.book.ledger.lists, desk.settings);
    if (reading) lists = { problems: reading.problems, doubtfulDate: reading.doubtfulDate };

    try {
      lineups = desk.book.amend((ledger) => {
        if (reading)
          takeLists(ledger, reading.lists, reading.riders, byId(desk.roster?.racers ?? []));
        const taken = takeInLineups(desk, ledger, saved.lineups, answer);
        ledger.racedOn &&= desk.settings.date;
        // The ledger forgets nothing, so it must take nothing that the server would refuse.
        const publication = publicationOf(ledger, desk.settings);
        // Without a new reading the racers and entries are unchanged, and were validated before.
        checked(
          publishRequest,
          reading ? publication : { ...publication, racers: [], entries: [] },
        );
        return { ...taken, mark: saved.lineupsMark };
      });
      overLimit = false;
      if (reading && reading.ignoredHeaders.length > 0) {
        desk.tell(
          `Columns not used: ${reading.ignoredHeaders.join(', ')}. Assign them with --setup or --column.`,
        );
      }
      lineups.news.forEach((line) => desk.tell(line));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      overLimit = true;
      refusals.push(
        refusalOf(FILES.entries, new Unreadable(`Nothing was taken. ${error.message}`)),
      );
    }
    saved.done();
  }

  /** Overwrites lineups.csv only if its current version was fully imported, so no edit is lost. */
  function replaceLineups(text: string): void {
    const isImported = () =>
      lineups?.taken === true && lineups.mark === saveMark(desk.folder, FILES.lineups);
    if (!lineups || text === desk.book.ledger.lineupsText || !isImported()) return;
    if (!replaceFile(join(desk.folder, FILES.lineups), BYTE_ORDER_MARK + text, isImported)) return;
    lineups.mark = watch.ignoreOwnLineupsWrite();
    desk.book.amend((ledger) => (ledger.lineupsText = text));
  }

  function questions(): Question[] {
    const untaken = lineups?.taken === false && !lineups.answer ? lineups : undefined;
    const answerDates = (dates: Desk['settings']['dates']) => {
      saveSettings(desk.folder, { dates });
      lists.doubtfulDate = undefined;
    };
    return [
      ...(lists.doubtfulDate ? [dateQuestion(lists.doubtfulDate, answerDates)] : []),
      ...(untaken ? [lineupsQuestion(untaken, (answer) => (untaken.answer = answer))] : []),
    ];
  }

  return {
    read,
    questions,
    problems: () => [...refusals, ...lists.problems, ...(lineups?.problems ?? [])],
    replaceLineups,
  };
}
