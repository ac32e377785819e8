/** The bridge's talk with the server. Every call can be repeated, so nothing needs to know how far the last try got. */

import type {
  Decision,
  PublishReply,
  SubmittedResult,
  UnappliedChange,
} from '../../domain/desktop/api';
import { LIMITS } from '../../domain/limits';
import { isRefusal } from '../../domain/refusal';
import { counted } from '../../domain/wording';
import type { SightingsFile } from '../folder/sightingsFile';
import { isRiding, type Ledger } from '../ledger/ledger';
import { openClassIds, runningOrder } from '../ledger/program';
import { publicationOf } from '../ledger/publication';
import { diffPublication, type PublicationSnapshot } from '../ledger/publicationDiff';
import { entriesThatAre, withdrawMissing } from '../ledger/withdrawals';
import { takeResult } from '../lineups/raceCalls';
import { seatLateEntries } from '../lineups/seating';
import { followTransfers, newTransfers } from '../lineups/transfers';
import { keptUntilChange, programAt, type Desk } from './desk';
import { mergeRoster } from './mergeRoster';

function headCount(ledger: Ledger): string {
  const entries = ledger.entries.filter(isRiding);
  const riders = counted(new Set(entries.map((entry) => entry.racerId)).size, 'rider');
  const classes = counted(openClassIds(ledger).size, 'class', 'classes');
  return `${riders} with ${counted(entries.length, 'entry', 'entries')} in ${classes}`;
}

interface ReceivedState {
  revision?: number;
  rosterCursor?: string;
  event?: PublishReply;
  changes: UnappliedChange[];
  results: SubmittedResult[];
}

/** What this process has sent. It is not persisted, so a restart sends everything again. */
interface SentState {
  snapshot: PublicationSnapshot;
  /** The ledger version and the settings that `snapshot` was built from. */
  version: number;
  settings: Desk['settings'];
  call: string;
  headCount: string;
}

export function openExchange(desk: Desk, sightings: SightingsFile) {
  const { api, book } = desk;
  const received: ReceivedState = { changes: [], results: [] };
  let sent: Partial<SentState> = {};
  const callNow = keptUntilChange(desk, () => {
    const running = runningOrder(book.ledger);
    return {
      motoId: running.find(({ id }) => id === book.ledger.currentMotoId)?.id ?? null,
      statuses: running.map(({ id, status }) => ({ motoId: id, status })),
    };
  });

  async function readRoster(): Promise<void> {
    const reply = await api.roster(received.rosterCursor);
    // A rejected cursor means a database restart or restore, which can lose published rows.
    if (reply.whole && received.rosterCursor) sent = {};
    const roster = mergeRoster(desk.roster, reply);
    desk.roster = roster;
    received.rosterCursor = reply.cursor;
    const transfers = newTransfers(book.ledger, roster, received.changes);
    if (transfers.moved.size === 0) return;
    book.amend((ledger) => {
      followTransfers(ledger, roster, transfers);
      seatLateEntries(ledger);
    });
  }

  /** The heartbeat's reply says whether there is anything to fetch. */
  async function listen(): Promise<void> {
    const { revision } = await api.heartbeat().catch((error) => {
      if (isRefusal(error, 'not_found')) return { revision: -1 };
      throw error;
    });
    // A server that was restored from a backup must be told everything again.
    if (revision < Math.max(received.revision ?? 0, received.event?.revision ?? 0)) sent = {};
    if (revision < 0 || revision === received.revision) return;
    [received.changes, received.results] = await Promise.all([
      api.unappliedChanges(),
      api.submittedResults(),
    ]);
    await readRoster();
    received.revision = revision;
  }

  async function withdraw(): Promise<void> {
    if (entriesThatAre('missing', book.ledger).length === 0) return;
    if (desk.roster) await readRoster();
    const withdrawn = book.amend((ledger) => withdrawMissing(ledger, desk.roster));
    const { entryName } = programAt(desk);
    for (const { id } of withdrawn)
      desk.tell(`Withdrew ${entryName(id)}. Put the row back to undo that.`);
  }

  async function publishChanges(): Promise<void> {
    const { ledger, version } = book;
    const { settings } = desk;
    const isUpToDate = version === sent.version && settings === sent.settings;
    if (ledger.entries.length === 0 || isUpToDate) return;
    const diff = diffPublication(publicationOf(ledger, settings, api.clockOffset()), sent.snapshot);
    if (diff) {
      // If this request fails the server's state is unknown, so the retry must send every row.
      sent.snapshot = undefined;
      received.event = await api.publish(diff.request);
      if (book.ledger.entries.some((entry) => entry.movedAt !== undefined)) {
        book.amend(({ entries }) => entries.forEach((entry) => delete entry.movedAt));
      }
    }
    const count = headCount(book.ledger);
    if (count !== sent.headCount) desk.tell(`Published ${count}.`);
    sent = {
      ...sent,
      snapshot: diff?.snapshot ?? sent.snapshot,
      version,
      settings,
      headCount: count,
    };
    if (diff) await readRoster();
  }

  async function callMoto(): Promise<void> {
    const call = JSON.stringify(callNow());
    if (!received.event || call === sent.call) return;
    await api.callMoto(callNow());
    sent.call = call;
  }

  /** Returns false if the server already holds the opposite decision. */
  async function sendDecision(resultId: string, decision: Decision): Promise<boolean> {
    try {
      await api.decide(resultId, decision);
      return true;
    } catch (error) {
      // not_found means a database restore dropped the result. The decision still applies locally.
      if (isRefusal(error, 'not_found')) return true;
      if (!isRefusal(error, 'conflict')) throw error;
      desk.tell((error as Error).message);
      return false;
    }
  }

  async function sendRulings(): Promise<void> {
    for (const { result, decision } of book.ledger.rulings) {
      const isEffective = await sendDecision(result.id, decision);
      book.amend((ledger) => {
        if (isEffective && decision.status === 'accepted') takeResult(ledger, result);
        ledger.rulings = ledger.rulings.filter((ruling) => ruling.result.id !== result.id);
      });
      received.results = received.results.filter(({ id }) => id !== result.id);
    }
  }

  async function sendSightings(): Promise<void> {
    const unsent = sightings.unsent().slice(0, LIMITS.sightingsPerCall);
    if (!desk.roster || unsent.length === 0) return;
    await api.reportSightings(
      unsent.map((seen) => ({
        ...seen,
        seenAt: new Date(Date.parse(seen.seenAt) + api.clockOffset()).toISOString(),
      })),
    );
    sightings.strike(unsent);
  }

  async function markApplied(): Promise<void> {
    await api.markApplied(received.changes.map(({ id }) => id));
    // A full page has more behind it.
    if (received.changes.length === LIMITS.changesPerCall) received.revision = undefined;
    received.changes = [];
  }

  return {
    received,
    listen,
    markApplied,
    sends: [sendRulings, withdraw, publishChanges, callMoto, sendSightings],
  };
}
