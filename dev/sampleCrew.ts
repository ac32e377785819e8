/** An account for each role, and the morning's check-ins. */

import { randomUUID } from 'node:crypto';
import { groupBy } from '../domain/collections';
import { DAY } from '../domain/limits';
import { ROLES, type Role } from '../domain/records';
import { atDoor } from '../server/database/actors';
import type { Database } from '../server/database/database';
import { hashOf, newToken } from '../server/secrets';
import { httpClient } from '../src/services/httpClient';

const NAMES: Record<Role, string> = {
  promoter: 'Dana Whitaker',
  checkin: 'Chris Olsen',
  stager: 'Sal Ortega',
  announcer: 'Andy Brooks',
  scorer: 'Sue Lindqvist',
};

export const emailOf = (role: Role) => `${role}@example.com`;

export async function hireSampleCrew(database: Database, eventId: string): Promise<void> {
  await atDoor(database, async (tx) => {
    for (const role of ROLES) {
      tx.send(
        'insert into users (email, display_name, created_at) values ($1, $2, now()) on conflict do nothing',
        [emailOf(role), NAMES[role]],
      );
      tx.send(
        'insert into staff select $1, id, $2, now() from users where email = $3 on conflict do nothing',
        [eventId, role, emailOf(role)],
      );
    }
  });
}

/** Checks in two racers of every three, unless the event already has a check-in. */
export async function seedCheckIns(
  database: Database,
  server: string,
  eventId: string,
): Promise<void> {
  const token = newToken();
  await atDoor(database, (tx) =>
    tx.query('insert into sessions select $1, id, $2 from users where email = $3', [
      hashOf(token),
      new Date(Date.now() + DAY),
      emailOf('checkin'),
    ]),
  );
  const client = httpClient({ server, token });
  const entries = (await client.readDay(eventId)).changes?.entries ?? [];
  const entriesByRacer = [...groupBy(entries, (entry) => entry.racerId).values()];
  const entriesToCheckIn = entries.some((entry) => entry.checkedIn)
    ? []
    : entriesByRacer.filter((_entries, racerIndex) => racerIndex % 3 > 0).flat();
  for (const { id } of entriesToCheckIn) {
    const at = new Date().toISOString();
    await client.send({
      kind: 'checkIn',
      id: randomUUID(),
      at,
      targetId: id,
      input: { checkedIn: true },
    });
  }
  await client.closeSession();
}
