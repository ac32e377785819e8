/** Creates an event or merges into it, all or nothing. */

import { randomUUID } from 'node:crypto';
import type { Publish, PublishReply } from '../../domain/desktop/api';
import type { DesktopCopy } from '../../domain/desktop/merge';
import { mergePublish } from '../../domain/desktop/publish';
import { MINUTE } from '../../domain/limits';
import { asDesktop, type Caller } from '../database/actors';
import type { Transaction } from '../database/database';
import { IN_EVENT, selectRows } from '../database/selects';
import { unusedCode } from '../events/joining';
import { hashOf } from '../secrets';
import { derivedId, enterEvent, loadDay, saveDay, type DesktopEvent } from './desktopEvent';

const PROMOTER_CODE_LIFE = 15 * MINUTE;

const PUBLISHED_ROWS = selectRows({
  classes: IN_EVENT,
  racers: IN_EVENT,
  entries: IN_EVENT,
  motos: IN_EVENT,
  picks: IN_EVENT,
  sightings: IN_EVENT,
});

async function joinCodeOf(tx: Transaction, eventId: string): Promise<string> {
  const [stored] = await tx.query<{ code: string }>(
    'select code from join_codes where event_id = $1',
    [eventId],
  );
  if (stored) return stored.code;
  const code = await unusedCode(tx);
  tx.send('insert into join_codes (event_id, code) values ($1, $2)', [eventId, code]);
  return code;
}

export function publishEvent(
  caller: Caller,
  ownEventId: string,
  publish: Publish,
): Promise<PublishReply> {
  return asDesktop(caller, async (tx, desktopId) => {
    const eventId = derivedId(desktopId, ownEventId);
    tx.send(
      `insert into events (id, published_by, name, date, track, last_desktop_sync)
       values ($1, $2, $3, $4, $5, $6) on conflict do nothing`,
      [eventId, desktopId, publish.name, publish.date, publish.track, caller.now],
    );
    const entered = await enterEvent(tx, eventId, caller.now);
    const [day, stored] = await Promise.all([
      loadDay(entered, PUBLISHED_ROWS),
      tx.query<DesktopCopy>(
        'select id, desktop_id as "desktopId", "values" from desktop_copies where event_id = $1',
        [eventId],
      ),
    ]);

    const { changes, copies } = mergePublish(day, publish, {
      idOf: entered.idOf,
      publishId: randomUUID(),
      copies: new Map(stored.map((copy) => [copy.id, copy])),
      now: caller.now,
    });
    tx.send(
      `insert into desktop_copies (id, event_id, desktop_id, "values")
       select id, $1, "desktopId", "values"
       from jsonb_to_recordset($2) as copy (id text, "desktopId" text, "values" jsonb)
       on conflict (id) do update set "values" = excluded."values"`,
      [eventId, JSON.stringify(copies)],
    );
    const { revision } = await saveDay(entered, day, changes);
    return { eventId, revision, joinCode: await joinCodeOf(tx, eventId) };
  });
}

export async function issuePromoterCode({ tx, event }: DesktopEvent, now: Date) {
  const promoterCode = await unusedCode(tx);
  const expiresAt = new Date(now.getTime() + PROMOTER_CODE_LIFE).toISOString();
  tx.send('insert into promoter_codes values ($1, $2, $3)', [
    hashOf(promoterCode),
    event.id,
    expiresAt,
  ]);
  return { promoterCode, expiresAt };
}
