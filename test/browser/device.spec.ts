import { smallEventWith } from '../support/smallEvent';
import { button, expect, shown, test } from './fixtures';
import { expectStored, signInByEmail } from './steps';

const CHECK_IN_JO = 'Check in #23 Jo Smith, Open A';

test("two tabs lose none of each other's writes, even when one is closed", async ({
  page,
  context,
  event,
  workAs,
}) => {
  const desk = await workAs('checkin', '/entries');
  const other = await context.newPage();
  await other.goto(page.url());
  for (const tab of [page, other]) await expect(button(tab, CHECK_IN_JO)).toBeVisible();
  await context.setOffline(true);

  await button(other, CHECK_IN_JO).click();
  await button(page, 'Check in #7 José Muñoz, Open A').click();
  await other.close();

  await expect(shown(page, 'Offline – 2 changes pending')).toBeVisible();
  await context.setOffline(false);
  for (const entry of ['open-23', 'open-7']) {
    await expectStored(desk, event, 'entries', entry).toMatchObject({ checkedIn: true });
  }
});

test('signing out offline in one tab signs out the other', async ({ page, context, workAs }) => {
  await workAs('checkin');
  const other = await context.newPage();
  await other.goto(page.url());
  await expect(button(other, /^Race Entries/)).toBeVisible();
  await context.setOffline(true);

  for (const name of ['Account', 'Sign out', 'Sign out']) await button(page, name).click();

  await expect(button(other, 'Sign in with email')).toBeVisible();
});

test('a full store gives up its cache for a tap, and then says that the next was not saved', async ({
  page,
  context,
  workAs,
}) => {
  const fillStorage = () =>
    page.evaluate(() => {
      for (let size = 2 ** 22; size >= 1; size /= 2) {
        try {
          localStorage.ballast = (localStorage.ballast ?? '') + 'x'.repeat(size);
        } catch {}
      }
    });
  await workAs('checkin', '/entries');
  await expect(button(page, CHECK_IN_JO)).toBeVisible();
  await context.setOffline(true);

  await fillStorage();
  await button(page, 'Check in #7 José Muñoz, Open A').click();
  await expect(shown(page, 'Offline – 1 changes pending')).toBeVisible();

  await fillStorage();
  await button(page, CHECK_IN_JO).click();
  await expect(shown(page, 'Not saved')).toBeVisible();
  await expect(button(page, CHECK_IN_JO)).toBeVisible();
  await expect(shown(page, 'Offline – 1 changes pending')).toBeVisible();
});

test("a second user sees and sends nothing of the first's, whose work waits for them", async ({
  page,
  track,
  event,
  workAs,
}) => {
  async function signOut() {
    await button(page, 'Account').click();
    await button(page, 'Sign out').click();
    const warning = await page.getByRole('dialog').textContent();
    await button(page, 'Sign out').click();
    return warning;
  }
  const second = await event.hire('checkin');
  const first = await workAs('checkin', '/entries');
  await page.route('**/checkin', (route) => route.abort());
  await button(page, CHECK_IN_JO).click();
  await button(page, 'Back').click();
  expect(await signOut()).toContain('1 unsent change will wait on this device');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Okafor');
  await page.unroute('**/checkin');

  await signInByEmail(page, track, second.email);
  await button(page, /^Summer Classic.*In sync/).click();
  await expect(shown(page, '0 of 55 checked in')).toBeVisible();
  expect(await signOut()).not.toContain('unsent');
  expect(await event.desktop.unappliedChanges()).toEqual([]);

  await signInByEmail(page, track, first.email);
  await expect.poll(event.desktop.unappliedChanges).toMatchObject([{ userId: first.user.id }]);
});

test('a name holding markup stays text, under a policy that forbids inline scripts', async ({
  page,
  event,
  workAs,
}) => {
  const lastName = '<img src=x onerror=alert(1)>';
  await event.desktop.publish(smallEventWith({ racers: { r7: { lastName } } }));
  await workAs('checkin', '/entries');

  await expect(shown(page, `José ${lastName}`)).toBeVisible();
  const policy = (await page.request.get(page.url())).headers()['content-security-policy'];
  expect(policy).toContain("default-src 'self';script-src 'self' 'wasm-unsafe-eval';");
});
