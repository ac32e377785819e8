/** The bridge on one event's folder. Each turn hears the server, reads the folder, then tells both. */

import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { isRefusal } from '../../domain/refusal';
import { desktopApi, type DesktopLink } from '../desktopApi';
import { claimFolder } from '../folder/claim';
import { saveSettings, settingsFor, today, type EventSettings } from '../folder/eventFile';
import { FILES } from '../folder/layout';
import { openLedger } from '../folder/ledgerFile';
import { openSightings } from '../folder/sightingsFile';
import { gateWarnings } from '../lineups/gateWarnings';
import { issueCodes } from './codes';
import { openControls } from './controls';
import { keptUntilChange, programAt, type Desk } from './desk';
import { openExchange } from './exchange';
import { openIntake } from './intake';
import { openPaperwork } from './paperwork';
import { withdrawalQuestion } from './questions';

export interface TowerOptions {
  link: DesktopLink;
  folder: string;
  /** Answers to store in event.json. */
  answers?: Partial<EventSettings>;
  /** Lets an event that has already been raced move to a later date. */
  mayPostpone?: boolean;
  tell(line: string): void;
}

export type Tower = ReturnType<typeof towerAt> & { close(): void };
export type TowerStatus = ReturnType<Tower['status']>;

function openDesk({ link, folder, answers = {}, mayPostpone, tell }: TowerOptions): Desk {
  const book = openLedger(folder);
  const { racedOn, eventId } = book.ledger;
  // Last week's folder with a new date would carry last week's check-ins into today.
  if (racedOn && racedOn < today() && racedOn < settingsFor(folder, answers).date && !mayPostpone) {
    throw new Error(
      `This folder's event was raced on ${racedOn}. A new event needs a new folder. If this is the same event on a new date, add --yes.`,
    );
  }
  mkdirSync(join(folder, FILES.entries), { recursive: true });
  return {
    folder,
    book,
    tell,
    api: desktopApi(link, eventId),
    settings: saveSettings(folder, answers),
  };
}

function towerAt(desk: Desk) {
  const sightings = openSightings(desk.folder);
  const intake = openIntake(desk);
  const exchange = openExchange(desk, sightings);
  const paperwork = openPaperwork(desk, intake.replaceLineups);
  const controls = openControls(desk, () => exchange.received.results);
  const warnings = keptUntilChange(desk, () =>
    gateWarnings(desk.book.ledger, programAt(desk), desk.settings.gateSize),
  );
  const withdrawal = keptUntilChange(desk, () => withdrawalQuestion(desk) ?? []);
  let trouble: Error | undefined;

  /** A step that fails holds up no other, but once the server is found away it is left until next turn. */
  async function turn({ logChanges = true } = {}): Promise<void> {
    let failure: Error | undefined;
    async function attempt(step: () => unknown): Promise<void> {
      try {
        await step();
      } catch (error) {
        failure ??= error as Error;
      }
    }
    await attempt(exchange.listen);
    const heard = !failure;
    await attempt(intake.read);
    for (const send of exchange.sends)
      if (heard && !isRefusal(failure, 'unavailable')) await attempt(send);
    await attempt(paperwork.writeReports);
    await attempt(paperwork.writeLineups);
    const { changes } = exchange.received;
    if (heard && logChanges && changes.length > 0) {
      await attempt(() => paperwork.logChanges(changes) && exchange.markApplied());
    }
    trouble = failure;
  }

  return {
    turn,
    ...controls.calls,
    sight: sightings.add,
    issueCodes: () => issueCodes(desk.api, desk.settings),
    status: () => ({
      settings: desk.settings,
      published: exchange.received.event,
      roster: desk.roster,
      /** What went wrong in the last turn. */
      trouble,
      ...controls.raceOrder(),
      results: controls.waitingResults(),
      questions: [withdrawal(), intake.questions()].flat(),
      problems: [...intake.problems(), ...warnings()],
      unwritten: paperwork.waiting(),
    }),
  };
}

export async function openTower(options: TowerOptions): Promise<Tower> {
  const close = await claimFolder(options.folder);
  try {
    return { ...towerAt(openDesk(options)), close };
  } catch (error) {
    close();
    throw error;
  }
}
