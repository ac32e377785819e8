/** Finds each queued write a transaction, shared with as many others as is safe. */

import { setImmediate } from 'node:timers';
import DataLoader from 'dataloader';
import type { WriteReply } from '../../domain/api';
import { notFound } from '../../domain/raceDay';
import { isRefusal, Refusal } from '../../domain/refusal';
import { cappedAt } from '../../domain/stamps';
import { definitionOf, type Write } from '../../domain/writes';
import type { Caller } from '../database/actors';
import { perDatabase } from '../database/database';
import { isLockTimeout } from '../database/failures';
import { eventMarkOf } from '../desktop/derivedIds';
import { openLanes } from './lanes';
import { performTogether, type Answer, type Delivery } from './performTogether';
import { areIndependent } from './writeNeeds';

const isOutage = (failure: unknown) => isRefusal(failure, 'unavailable');

/**
 * An event's lock would make its writes queue anyway. Queued here, a lane for each event, they
 * hold one connection between them rather than the whole pool.
 */
const lanesOf = perDatabase((database) => {
  // The lanes that are ready at the same moment share a transaction, which skips locked events.
  const abreast = new DataLoader<Delivery, Answer | undefined>(
    (group) => performTogether(database, group, { wait: false }),
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );

  async function run(group: Delivery[]) {
    try {
      const answers = await Promise.all(group.map((delivery) => abreast.load(delivery)));
      if (!answers.includes(undefined)) return answers;
    } catch (failure) {
      // Any other failure, a lock timeout included, may be caused by another event's write.
      if (isOutage(failure) && !isLockTimeout(failure)) throw failure;
    }
    return performTogether(database, group, { wait: true });
  }

  return openLanes({
    width: 50,
    canShare: (a, b) => areIndependent(a.write, b.write),
    run,
    blocksLane: isOutage,
  });
});

export async function performWrite(caller: Caller, sent: Write): Promise<WriteReply> {
  const write = { ...sent, at: cappedAt(sent.at, caller.now) };
  const inLane = lanesOf(caller.database);
  const answer = await inLane(eventMarkOf(write.targetId), { caller, write });
  if (!answer) throw notFound(definitionOf(write.kind).target);
  if ('refused' in answer) throw new Refusal(answer.refused.code, answer.refused.message);
  return answer;
}
