import { uniqueEmail } from '../support/crew';
import { button, expect, field, shown, test } from './fixtures';
import { signInByEmail } from './steps';

const storedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('a join link leads through sign-in to the event', async ({ page, track, event }) => {
  await page.goto(`/join/${event.joinCode}`);
  await expect(shown(page, 'Sign in to join the event')).toBeVisible();
  await signInByEmail(page, track, uniqueEmail(), 'Dee');
  await expect(button(page, /^Race Entries/)).toBeVisible();

  const other = await track.publish({ name: 'Fall Finale', date: '2025-10-04', track: '' });
  await page.goto(`/join/${other.joinCode}`);
  await expect(page.getByRole('heading', { name: 'Fall Finale' })).toBeVisible();
});

test('the promoter changes a role, removes a member and makes a code for another role', async ({
  page,
  event,
  workAs,
}) => {
  const sal = await event.hire('stager', 'Sal');
  const promoter = await workAs('promoter', '/staff');
  await button(page, 'Sal, Stager').click();
  await page.getByRole('radio', { name: /^Scorer/ }).click();
  await button(page, 'Change role').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Sal, Scorer').click();
  await button(page, 'Remove from the staff').click();
  await expect(shown(page, 'The join code is replaced too')).toBeVisible();
  await button(page, 'Remove').click();
  await expect.poll(() => sal.client.listEvents()).toEqual([]);

  await button(page, 'Regenerate').click();
  await page.getByRole('radio', { name: /^Announcer/ }).click();
  await button(page, 'Make a new code').click();
  await expect(shown(page, 'Joins as Announcer')).toBeVisible();
  await expect(
    shown(page, (await promoter.client.listStaff(event.eventId)).joinCode),
  ).toBeVisible();
});

test('a changed role changes the tiles without signing in again', async ({
  page,
  event,
  workAs,
}) => {
  const promoter = await event.hire('promoter');
  const member = await workAs('checkin');
  await expect(button(page, /^Race Entries/)).toBeVisible();

  await promoter.client.changeRole(event.eventId, member.user.id, 'stager');

  await expect(page.getByRole('main').getByRole('button')).toHaveText([/Staging/]);
  await expect.poll(() => storedText(page)).not.toContain('4400771');
});

test('a member removed in mid-edit lands on Event Picker, told what was refused', async ({
  page,
  context,
  event,
  workAs,
}) => {
  const promoter = await event.hire('promoter');
  const desk = await workAs('checkin', '/entries');
  await button(page, /^#23 Jo Smith, Open A/).click();
  await context.setOffline(true);
  await button(page, 'Check in all classes').click();
  await field(page, 'Notes').fill('Half typed');

  await promoter.client.removeMember(event.eventId, desk.user.id);
  await context.setOffline(false);

  await expect(shown(page, 'You were removed from Summer Classic')).toBeVisible();
  await expect(shown(page, '2 unsent changes were refused')).toBeVisible();
  await expect(shown(page, 'No events yet')).toBeVisible();
  expect(await storedText(page)).not.toContain('Okafor');
});

test('the promoter reads who changed what, and when the desktop has it', async ({
  page,
  event,
  workAs,
}) => {
  const desk = await event.hire('checkin', 'Dee');
  await desk.write('checkIn', event.idOf('entries', 'vet-23'), { checkedIn: true });
  await workAs('promoter');
  await expect(shown(page, '1 of 55 checked in, 2 issues')).toBeVisible();
  await button(page, /^Check-in Progress/).click();
  await expect(page.getByRole('progressbar', { name: 'Vet 30+ checked in' })).toHaveAttribute(
    'aria-valuenow',
    '1',
  );
  await button(page, 'Back').click();

  await button(page, /^Activity/).click();
  const row = page.getByRole('group', { name: 'Checked in for Vet 30+' });
  await expect(row).toHaveText(/#23 Jo Smith.*Dee.*Not on the desktop yet/);
  await event.desktop.markApplied((await event.desktop.unappliedChanges()).map(({ id }) => id));
  await expect(row).toHaveText(/On the desktop/);
});

test('a member renames themselves, leaves the event and deletes the account', async ({
  page,
  track,
  workAs,
}) => {
  const { user } = await workAs('announcer');
  const accounts = () => track.sql('select display_name from users where id = $1', [user.id]);
  await button(page, 'Account').click();
  await button(page, 'Change your name').click();
  await field(page, 'Your name').fill('Andy');
  await button(page, 'Save').click();
  await expect.poll(accounts).toEqual([{ display_name: 'Andy' }]);

  await button(page, 'Leave this event').click();
  await button(page, 'Leave').click();
  await expect(shown(page, 'You left Summer Classic')).toBeVisible();

  await button(page, 'Account').click();
  await button(page, 'Delete account').click();
  await expect(shown(page, "This can't be undone")).toBeVisible();
  await button(page, 'Delete account').click();
  await expect(field(page, 'Email address')).toBeVisible();
  expect(await accounts()).toEqual([]);
});
