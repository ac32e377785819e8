/** The bridge's talk with the server. Every call can be repeated, so nothing needs to know how far the last try got. */

import type { PublishReply, SubmittedResult, UnappliedChange } from '../../domain/desktop/api';
import { LIMITS } from '../../domain/limits';
import { isRefusal } from '../../domain/refusal';
import { counted } from '../../domain/wording';
import type { SightingsFile } from '../folder/sightingsFile';
import { isRiding, type Ledger } from '../ledger/ledger';
import { openClassIds, runningOrder } from '../ledger/program';
import { publicationOf } from '../ledger/publication';
import { entriesThatAre, withdrawMissing } from '../ledger/withdrawals';
import { takeResult } from '../lineups/raceCalls';
import { seatLateEntries } from '../lineups/seating';
import { followTransfers, newTransfers } from '../lineups/transfers';
import { keptUntilChange, programAt, type Desk } from './desk';

function headCount(ledger: Ledger): string {
  const entries = ledger.entries.filter(isRiding);
  const riders = counted(new Set(entries.map((entry) => entry.racerId)).size, 'rider');
  const classes = counted(openClassIds(ledger).size, 'class', 'classes');
  return `${riders} with ${counted(entries.length, 'entry', 'entries')} in ${classes}`;
}

export type Exchange = ReturnType<typeof openExchange>;

export function openExchange(desk: Desk, sightings: SightingsFile) {
  const { api, book } = desk;
  const heard: {
    revision?: number;
    event?: PublishReply;
    changes: UnappliedChange[];
    results: SubmittedResult[];
  } = {
    changes: [],
    results: [],
  };
  let sent: { event?: string; call?: string; headCount?: string } = {};
  // Statuses have a lighter call of their own, and a time of editing is no news by itself.
  const eventNow = keptUntilChange(desk, () =>
    JSON.stringify(publicationOf(book.ledger, desk.settings), (key, value) =>
      key === 'status' || key === 'editedAt' ? undefined : value,
    ),
  );
  const callNow = keptUntilChange(desk, () => {
    const running = runningOrder(book.ledger);
    return {
      motoId: running.find(({ id }) => id === book.ledger.currentMotoId)?.id ?? null,
      statuses: running.map(({ id, status }) => ({ motoId: id, status })),
    };
  });

  async function readRoster(): Promise<void> {
    const roster = (desk.roster = await api.roster());
    const transfers = newTransfers(book.ledger, roster, heard.changes);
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
    if (revision < Math.max(heard.revision ?? 0, heard.event?.revision ?? 0)) sent = {};
    if (revision < 0 || revision === heard.revision) return;
    [heard.changes, heard.results] = await Promise.all([
      api.unappliedChanges(),
      api.submittedResults(),
    ]);
    if (heard.changes.length > 0 || !desk.roster) await readRoster();
    heard.revision = revision;
  }

  async function withdraw(): Promise<void> {
    if (entriesThatAre('missing', book.ledger).length === 0) return;
    if (desk.roster) await readRoster();
    const withdrawn = book.amend((ledger) => withdrawMissing(ledger, desk.roster));
    const { entryName } = programAt(desk);
    for (const { id } of withdrawn)
      desk.tell(`Withdrew ${entryName(id)}. Put the row back to undo that.`);
  }

  async function publish(): Promise<void> {
    const moves = () => book.ledger.entries.filter((entry) => entry.movedAt !== undefined);
    const event = eventNow();
    if (book.ledger.entries.length === 0 || (event === sent.event && moves().length === 0)) return;
    heard.event = await api.publish(publicationOf(book.ledger, desk.settings, api.clockOffset()));
    const moved = moves();
    if (moved.length > 0) book.amend(() => moved.forEach((entry) => delete entry.movedAt));
    if (moved.length > 0 || heard.event.revision !== desk.roster?.revision) await readRoster();
    const count = headCount(book.ledger);
    if (count !== sent.headCount) desk.tell(`Published ${count}.`);
    sent = { ...sent, event, headCount: count };
  }

  async function callMoto(): Promise<void> {
    const call = JSON.stringify(callNow());
    if (!heard.event || call === sent.call) return;
    await api.callMoto(callNow());
    sent.call = call;
  }

  async function sendRulings(): Promise<void> {
    for (const { result, decision } of book.ledger.rulings) {
      const stands = await api.decide(result.id, decision).then(Boolean, (error: Error) => {
        if (!isRefusal(error, 'conflict') && !isRefusal(error, 'not_found')) throw error;
        desk.tell(error.message);
        return false;
      });
      book.amend((ledger) => {
        if (stands && decision.status === 'accepted') takeResult(ledger, result);
        ledger.rulings = ledger.rulings.filter((ruling) => ruling.result.id !== result.id);
      });
      heard.results = heard.results.filter(({ id }) => id !== result.id);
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
    await api.markApplied(heard.changes.map(({ id }) => id));
    // A full page has more behind it.
    if (heard.changes.length === LIMITS.changesPerCall) heard.revision = undefined;
    heard.changes = [];
  }

  return {
    heard,
    listen,
    markApplied,
    sends: [sendRulings, withdraw, publish, callMoto, sendSightings],
  };
}
