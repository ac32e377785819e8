/** The built app in Chromium, against the real server. `npm run build` must have been run. */

import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { seal } from '../../src/services/shelf';
import { smallEvent } from '../support/smallEvent';
import { openTrack } from '../support/track';

export { expect };

/** Collects what no test may cause: a crash, a breach of the policy or a request to someone else. */
export function watchForFaults(context, origin) {
  const faults = [];
  context.on('weberror', (error) => faults.push(error.error().message));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  context.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(origin))
      faults.push(`A request left our origin: ${url}`);
  });
  return faults;
}

export async function signInAs(page, origin, { token, user }) {
  await page.goto(`${origin}/api/health`);
  await page.evaluate(
    (session) => localStorage.setItem('gatehand.session', session),
    seal({ server: origin, token, user }),
  );
}

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

/** Covered screens stay in the page, so only text that shows counts. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export const test = base.extend({
  track: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const track = await openTrack({ webFolder: resolve('dist/web') });
      await provide(track);
      await track.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ track }, provide) => provide(track.origin),

  faults: [
    async ({ context, track }, provide) => {
      const faults = watchForFaults(context, track.origin);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  event: async ({ track }, provide) => provide(await track.publish(smallEvent())),

  /** Puts someone on the staff in a role, and opens one of the event's screens as them. */
  workAs: ({ page, track, event }, provide) =>
    provide(async (role, screen = '') => {
      const member = await event.hire(role);
      await signInAs(page, track.origin, member);
      await page.goto(`/event/${event.eventId}${screen}`);
      return member;
    }),
});
