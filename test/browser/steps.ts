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
