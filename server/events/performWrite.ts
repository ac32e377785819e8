/** Runs a queued write exactly once, in one transaction of two round trips. */

import type { WriteReply } from '../../domain/api';
import { applyChanges, emptyDay, notFound, type RaceDay, type Rows } from '../../domain/raceDay';
import type { RaceEvent, Role } from '../../domain/records';
import { notMember, Refusal, type RefusalCode } from '../../domain/refusal';
import { cappedAt } from '../../domain/stamps';
import { definitionOf, runWrite, type Actor, type Write } from '../../domain/writes';
import type { Caller } from '../database/actors';
import { one, type Transaction } from '../database/database';
import { saveChanges } from '../database/saveChanges';
import { hashOf } from '../secrets';
import { needsOf } from './writeNeeds';

interface Verdict {
  overruled?: string;
  refused?: { code: RefusalCode; message: string };
}

type Answer = Verdict & { revision: number };

interface Opening {
  userId: string;
  role: Role | null;
  event: RaceEvent | null;
  answer: Answer | null;
}

function decide(tx: Transaction, day: RaceDay, write: Write, actor: Actor): Verdict {
  try {
    const { changes, overruled } = runWrite(day, write, actor);
    saveChanges(tx, day, changes);
    return { overruled };
  } catch (error) {
    // A refusal gets a receipt too, or a late duplicate could do what was shown as undone.
    if (error instanceof Refusal) return { refused: { code: error.code, message: error.message } };
    throw error;
  }
}

export async function performWrite(caller: Caller, sent: Write): Promise<WriteReply> {
  const write = { ...sent, at: cappedAt(sent.at, caller.now) };

  const { receipt } = await caller.database.transaction(async (tx) => {
    const [{ userId, role, event, answer }, { rows }] = await Promise.all([
      one(
        tx.query<Opening>('select * from begin_write($1, $2, $3, $4, $5)', [
          hashOf(caller.bearer),
          caller.now,
          write.targetId,
          write.id,
          write.at,
        ]),
      ),
      one(tx.query<{ rows: Rows }>(...needsOf(write))),
    ]);
    if (answer) return { receipt: Promise.resolve([{ answer }]) };
    if (!event) throw notFound(definitionOf(write.kind).target);
    if (!role) throw notMember();

    const verdict = decide(tx, applyChanges(emptyDay(event), rows), write, { userId, role });
    // Not awaited here, so that the commit leaves in the same round trip.
    return {
      receipt: tx.query<{ answer: Answer }>(
        `insert into receipts (user_id, write_id, event_id, answer)
         select $1, $2, id, $4::jsonb || jsonb_build_object('revision', revision) from events where id = $3
         returning answer`,
        [userId, write.id, event.id, JSON.stringify(verdict)],
      ),
    };
  });

  const { refused, ...reply } = (await one(receipt)).answer;
  if (refused) throw new Refusal(refused.code, refused.message);
  return reply;
}
