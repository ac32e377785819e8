import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeServiceWorker } from '../../scripts/buildWeb';
import { chromiumPath } from '../../scripts/chromium';
import { openTrack } from '../support/track';
import { button, expect, shown, signInAs, test } from './fixtures';
import { expectStored } from './steps';

const CHECK_IN_JO = 'Check in #23 Jo Smith, Open A';

test.use({ serviceWorkers: 'allow' });

const installed = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

test('the app starts with no network, on any route, with its cached event', async ({
  page,
  context,
  event,
  workAs,
}) => {
  await workAs('promoter');
  await expect(button(page, /^Race Entries/)).toBeVisible();
  await installed(page);
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
  await context.setOffline(true);

  for (const [path, text] of [
    [`/event/${event.eventId}/staging/${event.idOf('motos', 'women-m2')}`, 'Ivy Novak'],
    [`/event/${event.eventId}/entries`, 'Offline – 0 changes pending'],
    ['/licences', /@babel\/core/],
    ['/', '0 of 55 checked in'],
  ]) {
    await page.goto(path);
    await expect(shown(page, text).first()).toBeVisible();
  }
});

test('a new release takes over at the next start, and the queue comes with it', async ({
  browser,
}, testInfo) => {
  const webFolder = testInfo.outputPath('web');
  await cp('dist/web', webFolder, {
    recursive: true,
    filter: (path) => !/\.gz$|\bocr\b/.test(path),
  });
  const track = await openTrack({ webFolder });
  const page = await browser.newPage();
  try {
    const event = await track.publish();
    const desk = await event.hire('checkin');
    await signInAs(page, track.origin, desk);
    await page.goto(`${track.origin}/event/${event.eventId}/entries`);
    await installed(page);

    const index = join(webFolder, 'index.html');
    await writeFile(
      index,
      (await readFile(index, 'utf8')).replace('<body', '<body data-release="next"'),
    );
    await writeServiceWorker(webFolder);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    await page.context().setOffline(true);
    await button(page, CHECK_IN_JO).click();
    await page.reload();

    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
    await expect(shown(page, 'Offline – 1 changes pending')).toBeVisible();
    await page.context().setOffline(false);
    await expectStored(desk, event, 'entries', 'open-23').toMatchObject({ checkedIn: true });
  } finally {
    await page.close();
    await track.close();
    await rm(webFolder, { recursive: true });
  }
});

test("over plain HTTP on a track's own network, typed work still goes through", async ({
  playwright,
  track,
  event,
}) => {
  const browser = await playwright.chromium.launch({
    executablePath: chromiumPath(),
    args: ['--host-resolver-rules=MAP tower.test 127.0.0.1', '--no-proxy-server'],
  });
  const origin = track.origin.replace('127.0.0.1', 'tower.test');
  const desk = await event.hire('checkin');
  const page = await browser.newPage();
  await signInAs(page, origin, desk);
  await page.goto(`${origin}/event/${event.eventId}/scan`);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);

  await page.getByRole('searchbox').fill('905');
  await button(page, '#905 Rex Hale').click();
  await button(page, 'Check in').click();

  await expectStored(desk, event, 'entries', 'open-905').toMatchObject({ checkedIn: true });
  await browser.close();
});
