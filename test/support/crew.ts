/** A signed-in user as tests drive one, over any `RaceClient`. */

import { randomUUID } from 'node:crypto';
import { applyChanges, emptyDay } from '../../domain/raceDay';

export function uniqueEmail(prefix = 'crew') {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** `world` is a real track or the in-memory one. */
export async function signIn(world, displayName = 'Pat Crew', email = uniqueEmail()) {
  const door = world.connect({ server: world.origin });
  await door.requestCode(email);
  const { token, user } = await door.openSession({
    email,
    code: world.codeSentTo(email),
    displayName,
  });
  const client = world.connect({ server: world.origin, token });
  return {
    email,
    token,
    user,
    client,
    write: (kind, targetId, input, { id = randomUUID(), at = world.now().toISOString() } = {}) =>
      client.send({ kind, targetId, input, id, at }),
    async day(eventId) {
      const { changes } = await client.readDay(eventId);
      return applyChanges(emptyDay(changes.event), changes);
    },
  };
}

/** Staffs an event through the calls that people use. Its first promoter is made on demand. */
export function staffing(world, eventId, desktop) {
  let founder;
  let lastHire = Promise.resolve();

  async function hire(role, displayName = `${role} crew`) {
    const member = await signIn(world, displayName, uniqueEmail(role));
    if (role === 'promoter') {
      await member.client.joinEvent((await desktop.issuePromoterCode()).promoterCode);
      founder ??= member;
    } else {
      founder ??= await hire('promoter');
      await member.client.joinEvent(
        (await founder.client.regenerateJoinCode(eventId, role)).joinCode,
      );
    }
    return member;
  }

  // One at a time, since each hire replaces the join code.
  return (role, displayName) => (lastHire = lastHire.then(() => hire(role, displayName)));
}
