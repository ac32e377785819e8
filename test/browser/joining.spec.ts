import { uniqueEmail } from '../support/crew';
import { button, expect, field, shown, test } from './fixtures';
import { signInByEmail } from './steps';

test('acceptance 1: join an event', async ({ page, track, event }) => {
  await track.sql("delete from join_codes where code = 'K7Q2XD'");
  await track.sql("update join_codes set code = 'K7Q2XD' where event_id = $1", [event.eventId]);
  await page.goto('/');
  await signInByEmail(page, track, uniqueEmail(), 'Dee Volunteer');
  await expect(shown(page, 'The desktop program must publish the event first')).toBeVisible();

  await field(page, 'Join code').fill('k7q 2xd');
  await button(page, 'Join event').click();

  await expect(page.getByRole('main').getByRole('button')).toHaveText([/Race Entries/]);
  await button(page, 'Back').click();
  await expect(
    button(page, 'Summer Classic, Jun 14, 2025 · Cedar Ridge MX, In sync'),
  ).toBeVisible();
});

test('a wrong join code says so and keeps what was typed', async ({ page, track }) => {
  await page.goto('/');
  await signInByEmail(page, track, uniqueEmail(), 'Dee');
  await field(page, 'Join code').fill('000000');
  await button(page, 'Join event').click();

  await expect(shown(page, 'No event has that code')).toBeVisible();
  await expect(field(page, 'Join code')).toHaveValue('000000');
});

test('the app reopens on its last event', async ({ page, workAs }) => {
  await workAs('checkin');
  await expect(button(page, /^Race Entries/)).toBeVisible();

  await page.goto('/');

  await expect(button(page, /^Race Entries/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Join code')).toBeVisible();
});

test('a join link survives a reload while the user reads their mail', async ({
  page,
  track,
  event,
}) => {
  const email = uniqueEmail();
  await page.goto(`/join/${event.joinCode}`);
  await field(page, 'Email address').fill(email);
  await button(page, 'Sign in with email').click();
  await expect(field(page, '6-digit code')).toBeVisible();

  await page.reload();
  await field(page, '6-digit code').fill(track.codeSentTo(email));
  await button(page, 'Sign in').click();
  await field(page, 'Your name').fill('Dee');
  await button(page, 'Continue').click();

  await expect(button(page, /^Race Entries/)).toBeVisible();
});
