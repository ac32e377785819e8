/** Things that a user does in more than one test. */

import { button, expect, field } from './fixtures';

/** Give `name` for an address that has no account yet. */
export async function signInByEmail(page, track, email, name) {
  await field(page, 'Email address').fill(email);
  await button(page, 'Sign in with email').click();
  await expect(field(page, '6-digit code')).toBeVisible();
  await field(page, '6-digit code').fill(track.codeSentTo(email));
  await button(page, 'Sign in').click();
  if (!name) return;
  await field(page, 'Your name').fill(name);
  await button(page, 'Continue').click();
}

export const entryPath = (event, ownId) => `/entry/${event.idOf('entries', ownId)}`;

/** Polls one row as the server has it, by the desktop's own id. */
export function expectStored(member, event, table, ownId) {
  return expect.poll(async () =>
    (await member.day(event.eventId))[table].get(event.idOf(table, ownId)),
  );
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger on the touch screen. */
export async function fingerOn(page) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const finger = {
    press: (point) => touch('touchStart', point),
    lift: () => touch('touchEnd'),
    async drag(from, to, steps = 20) {
      await finger.press(from);
      for (let step = 0; step <= steps + 5; step += 1) {
        const share = Math.min(1, step / steps) ** 2;
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await touch('touchMove', {
          x: from.x + (to.x - from.x) * share,
          y: from.y + (to.y - from.y) * share,
        });
      }
      await finger.lift();
    },
  };
  return finger;
}

export const ANIMATED_SCREENS_BUNDLE = /animatedScreens-\w+\.js/;

/** Waits for the download that, for a user, takes place while they sign in. */
export function waitForPreload(page) {
  return page.waitForEvent('requestfinished', (request) =>
    ANIMATED_SCREENS_BUNDLE.test(request.url()),
  );
}
