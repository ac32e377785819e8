import { button, expect, shown, test } from './fixtures';
import { ANIMATED_SCREENS_BUNDLE } from './steps';

test('a bundle that failed to load is fetched again', async ({ page, workAs }) => {
  await page.route(ANIMATED_SCREENS_BUNDLE, (route) => route.abort());
  await workAs('stager', '/staging');
  await expect(shown(page, "Couldn't load this screen")).toBeVisible();

  await page.unrouteAll();

  await expect(button(page, /^Race 1:/)).toBeVisible();
});

test('Race Entries downloads neither the barcode decoder nor OCR', async ({ page, workAs }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await workAs('checkin', '/entries');
  await expect(button(page, 'Scan a code')).toBeVisible();

  expect(requestedUrls.filter((url) => new URL(url).pathname.startsWith('/vendor/'))).toEqual([]);
});
