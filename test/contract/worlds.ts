/** Runs one suite against the real server and against the in-memory one. */

import { afterAll, beforeAll, describe, expect } from 'vitest';
import { MemoryTrack } from '../fakes/MemoryTrack';
import { openTrack } from '../support/track';

const WORLDS = { 'the real server': openTrack, 'the in-memory client': () => new MemoryTrack() };

/** `suite` gets an object whose `track` is there once the tests run. */
export function inBothWorlds(subject, suite) {
  describe.each(Object.entries(WORLDS))(`${subject}, on %s`, (_name, open) => {
    const world = {};
    beforeAll(async () => void (world.track = await open()));
    afterAll(() => world.track.close?.());
    suite(world);
  });
}

export function refused(call, code, message = '') {
  return expect(call).rejects.toMatchObject({ code, message: expect.stringContaining(message) });
}

export function minutesAgo(minutes) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}
