/** Runs one suite with the server connected as a superuser, and again as a plain owner. */

import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe } from 'vitest';
import { onServer } from '../../dev/postgres';
import { createTestDatabase, openTrack } from './track';

/** A database whose owner can log in, and has no other power than `attributes` give. */
export async function createOwnedDatabase(attributes = '') {
  const { name, url, drop } = await createTestDatabase();
  const password = randomUUID();
  await onServer(
    `create role ${name} login password '${password}' role current_user ${attributes}`,
  );
  await onServer(`alter database ${name} owner to ${name}`);
  return {
    name,
    url: Object.assign(new URL(url), { username: name, password }).href,
    drop: () => drop().then(() => onServer(`drop role ${name}`)),
  };
}

async function openAsOwner() {
  // Such an owner can't create the two restricted roles, which any first start does.
  await (await openTrack()).close();
  return openTrack({
    testDatabase: await createOwnedDatabase('in role gatehand_race, gatehand_door'),
  });
}

const USERS = { 'a superuser': openTrack, 'a plain owner': openAsOwner };

/** `suite` gets an object whose `track` is there once the tests run. */
export function asEachDatabaseUser(suite) {
  describe.each(Object.entries(USERS))('connected as %s', (_user, open) => {
    const world = {};
    beforeAll(async () => void (world.track = await open()));
    afterAll(() => world.track.close());
    suite(world);
  });
}
