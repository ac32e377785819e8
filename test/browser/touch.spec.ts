import { button, expect, shown, test } from './fixtures';
import { centreOf, entryPath, waitForPreload } from './steps';

const getMotoPath = (tool, event) => `/${tool}/${event.idOf('motos', 'open-m1')}`;
const getPlate = (page, number) => button(page, new RegExp(`^Plate #${number} `));

/** The page's clock is fixed, so the two taps are a double tap however slow the machine is. */
async function doubleTap(page, target) {
  await target.hover();
  const { x, y } = await centreOf(target);
  await page.clock.setFixedTime(Date.now());
  await page.touchscreen.tap(x, y);
  await expect(target).toBeHidden();
  await page.touchscreen.tap(x, y);
  await page.evaluate(() => new Promise(requestIdleCallback));
}

test('a double tap on Check in does not undo the check-in', async ({ page, event, workAs }) => {
  await workAs('checkin', entryPath(event, 'open-905'));

  await doubleTap(page, button(page, 'Check in: Open A'));

  await expect(button(page, 'Undo check-in: Open A')).toBeVisible();
});

test('a double tap on Finish does not submit the result', async ({ page, event, workAs }) => {
  await workAs('scorer', getMotoPath('scoring', event));
  await page.getByRole('radio', { name: 'Laps' }).click();
  await getPlate(page, 23).click();

  await doubleTap(page, button(page, 'Finish'));

  await expect(shown(page, "Can't submit yet")).toHaveCount(0);
});

test('a double tap on a moto does not score the plate under it', async ({ page, workAs }) => {
  await Promise.all([waitForPreload(page), workAs('scorer', '/scoring')]);

  await doubleTap(page, button(page, /^Race 3:/));

  await expect(shown(page, '0 of 40')).toBeVisible();
});

test('two overlapping taps score both plates in order', async ({ page, event, workAs }) => {
  await workAs('scorer', getMotoPath('scoring', event));
  const first = { id: 1, ...(await centreOf(getPlate(page, 77))) };
  const second = { id: 2, ...(await centreOf(getPlate(page, 23))) };
  const devTools = await page.context().newCDPSession(page);

  for (const [type, touchPoints] of [
    ['touchStart', [first]],
    ['touchStart', [first, second]],
    ['touchEnd', [first]],
    ['touchEnd', [second]],
  ]) {
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await expect(getPlate(page, 77)).toContainText('1st');
  await expect(getPlate(page, 23)).toContainText('2nd');
});

for (const [inputName, pressPlate] of [
  ['a finger', (plate) => plate.tap()],
  ['a mouse', (plate) => plate.click()],
  ['the keyboard', (plate) => plate.press('Enter')],
]) {
  test(`a plate pressed with ${inputName} counts one lap`, async ({ page, event, workAs }) => {
    await workAs('scorer', getMotoPath('scoring', event));
    await page.getByRole('radio', { name: 'Laps' }).click();

    await pressPlate(getPlate(page, 23));
    await pressPlate(getPlate(page, 77));

    await expect(getPlate(page, 77)).toContainText('1 lap');
    await expect(getPlate(page, 23)).toContainText('1 lap');
  });
}

test('losing the signal does not move the entry rows', async ({ page, context, workAs }) => {
  await workAs('checkin', '/entries');
  const checkInButton = button(page, /^Check in #7 /);
  const positionOnline = await centreOf(checkInButton);

  await context.setOffline(true);
  await expect(shown(page, 'Offline – 0 changes pending')).toBeVisible();

  expect(await centreOf(checkInButton)).toEqual(positionOnline);
});
