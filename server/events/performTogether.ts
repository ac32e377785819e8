/** Runs independent queued writes exactly once each, in one transaction of two round trips. */

import type { WriteReply } from '../../domain/api';
import { applyChanges, emptyDay, type Rows } from '../../domain/raceDay';
import type { RaceEvent, Role } from '../../domain/records';
import { notMember, Refusal, type RefusalCode } from '../../domain/refusal';
import { runWrite, type Write } from '../../domain/writes';
import { SESSION_ENDED_MESSAGE, type Caller } from '../database/actors';
import type { Database } from '../database/database';
import { encodeChanges } from '../database/saveChanges';
import { hashOf } from '../secrets';
import { detailOf } from './writeNeeds';

interface RefusedAnswer {
  refused: { code: RefusalCode; message: string };
}

type Verdict = Pick<WriteReply, 'overruled'> | RefusedAnswer;

export type Answer = WriteReply | RefusedAnswer;

/** Never stored as a receipt: the device resends the write after the user signs in again. */
const SIGNED_OUT_ANSWER: Answer = {
  refused: { code: 'signed_out', message: SESSION_ENDED_MESSAGE },
};

interface Opening {
  /** Null, like every other field, if the session has ended. */
  userId: string | null;
  role: Role | null;
  /** Only its id, for someone who is not on its staff. */
  event: RaceEvent | null;
  /** The receipt, if the write has been here before. */
  answer: Answer | null;
  rows: Rows;
}

export interface Delivery {
  caller: Caller;
  write: Write;
}

function decide(
  write: Write,
  event: RaceEvent,
  { userId, role, rows }: Opening,
): { verdict: Verdict; changes?: object } {
  try {
    if (!userId || !role) throw notMember();
    const day = applyChanges(emptyDay(event), rows);
    const { changes, overruled } = runWrite(day, write, { userId, role });
    return { verdict: { overruled }, changes: encodeChanges(day, changes) };
  } catch (error) {
    // A refusal gets a receipt too, or a late duplicate could do what was shown as undone.
    if (!(error instanceof Refusal)) throw error;
    return { verdict: { refused: { code: error.code, message: error.message } } };
  }
}

function toBegin({ caller, write }: Delivery) {
  const { id, kind, targetId } = write;
  const hash = hashOf(caller.bearer).toString('hex');
  return { id, kind, targetId, detail: detailOf(write), hash, now: caller.now };
}

function toFinish(write: Write, opening: Opening | undefined) {
  if (!opening?.event || opening.answer) return [];
  const { userId, event } = opening;
  return {
    id: write.id,
    at: write.at,
    userId,
    eventId: event.id,
    ...decide(write, event, opening),
  };
}

/** A write has no answer when its target is in no event or, without `wait`, in a locked one. */
export async function performTogether(
  database: Database,
  group: readonly Delivery[],
  { wait }: { wait: boolean },
): Promise<(Answer | undefined)[]> {
  const { openings, finishing } = await database.transaction(async (tx) => {
    const openings = await tx.query<Opening>('select * from begin_writes($1, $2)', [
      JSON.stringify(group.map(toBegin)),
      wait,
    ]);
    const decided = group.flatMap(({ write }, place) => toFinish(write, openings[place]));
    // Not awaited here, so that the commit leaves in the same round trip.
    const finishing = tx.query<{ answer: Answer }>('select * from finish_writes($1)', [
      JSON.stringify(decided),
    ]);
    return { openings, finishing };
  });
  const receipts = await finishing;
  return openings.map(({ userId, event, answer }) => {
    if (!userId) return SIGNED_OUT_ANSWER;
    return answer ?? (event ? receipts.shift()?.answer : undefined);
  });
}
