import { button, expect, shown, test } from './fixtures';
import { signInByEmail } from './steps';

const CHECK_IN_JO = 'Check in #23 Jo Smith, Open A';
const JO_IS_IN = /^#23 Jo Smith, Open A\. Checked in/;

const checkedIn = (track, event) => async () =>
  (
    await track.sql('select id from entries where event_id = $1 and checked_in', [event.eventId])
  ).map(({ id }) => id);

test('acceptance 2: check in offline', async ({ page, context, track, event, workAs }) => {
  await workAs('checkin', '/entries');
  await expect(button(page, CHECK_IN_JO)).toBeVisible();

  await context.setOffline(true);
  await button(page, CHECK_IN_JO).click();

  await expect(button(page, JO_IS_IN)).toBeVisible();
  await expect(shown(page, 'Offline – 1 changes pending')).toBeVisible();
  expect(await checkedIn(track, event)()).toEqual([]);

  await context.setOffline(false);
  await expect.poll(checkedIn(track, event)).toEqual([event.idOf('entries', 'open-23')]);
  await expect(shown(page, 'changes pending')).toBeHidden();
});

test('the list and a pending check-in survive a reload while every call fails', async ({
  page,
  track,
  event,
  workAs,
}) => {
  await workAs('checkin', '/entries');
  await expect(button(page, CHECK_IN_JO)).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await button(page, CHECK_IN_JO).click();
  await expect(button(page, JO_IS_IN)).toBeVisible();

  await page.reload();

  await expect(button(page, JO_IS_IN)).toBeVisible();
  await button(page, 'Offline – 1 changes pending').click();
  await expect(shown(page, CHECK_IN_JO)).toBeVisible();
  await page.unroute('**/api/**');
  await expect.poll(checkedIn(track, event), { timeout: 30_000 }).toHaveLength(1);
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
});

test('search puts the exact plate first, and the filters count what it found', async ({
  page,
  workAs,
}) => {
  await workAs('checkin', '/entries');
  const rows = page.getByRole('button', { name: /Membership/ });

  await page.getByRole('searchbox').fill('#7');
  await expect(rows).toHaveText([/José Muñoz/, /Ada Berg/, /Ada Berg/, /Lee O'Neal/, /Noa Tanaka/]);

  await page.getByRole('radio', { name: 'Issues 2' }).click();
  await expect(rows).toHaveText([/Ada Berg.*Expired/, /Ada Berg.*Expired/]);
});

test('a double tap checks in one rider, and Undo takes it back', async ({
  page,
  track,
  event,
  workAs,
}) => {
  await workAs('checkin', '/entries');
  await page.getByRole('radio', { name: 'Not checked in 55' }).click();

  await button(page, CHECK_IN_JO).dblclick({ delay: 50 });
  await expect.poll(checkedIn(track, event)).toEqual([event.idOf('entries', 'open-23')]);
  await button(page, 'Undo').click();

  await expect(button(page, CHECK_IN_JO)).toBeVisible();
  await expect.poll(checkedIn(track, event)).toEqual([]);
});

test('a silent desktop is reported, but not by a device that is itself offline', async ({
  page,
  context,
  track,
  event,
  workAs,
}) => {
  await workAs('checkin', '/entries');
  await track.sql(
    "update events set last_desktop_sync = now() - interval '3 minutes' where id = $1",
    [event.eventId],
  );
  await expect(shown(page, 'Desktop not connected')).toBeVisible();

  await context.setOffline(true);

  await expect(shown(page, 'Offline – 0 changes pending')).toBeVisible();
  await expect(shown(page, 'Desktop not connected')).toBeHidden();
});

test('a session that ends with work queued sends it after signing in again', async ({
  page,
  context,
  track,
  event,
  workAs,
}) => {
  const desk = await workAs('checkin', '/entries');
  await expect(button(page, CHECK_IN_JO)).toBeVisible();
  await context.setOffline(true);
  await button(page, CHECK_IN_JO).click();
  await desk.client.closeSession();
  await context.setOffline(false);

  await expect(shown(page, 'Your session has ended')).toBeVisible();
  await signInByEmail(page, track, desk.email);

  await expect.poll(checkedIn(track, event)).toHaveLength(1);
});
