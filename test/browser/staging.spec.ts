import { smallEvent } from '../support/smallEvent';
import { button, expect, field, shown, test } from './fixtures';
import { centreOf, expectStored, fingerOn, waitForPreload } from './steps';

const gatePath = (event, ownId) => `/staging/${event.idOf('motos', ownId)}`;

function swapFirstTwoOfRace5({ desktop }) {
  const event = smallEvent();
  const { picks } = event.motos.find(({ order }) => order === 5);
  picks.splice(0, 2, picks[1], picks[0]);
  return desktop.publish(event);
}

const presenceIn = (event, motoId) => async () =>
  (await event.desktop.roster()).motos
    .find(({ id }) => id === motoId)
    .picks.map(({ presence }) => presence);

test('acceptance 7: name format and frame number', async ({ page, event, workAs }) => {
  const stager = await workAs('stager', '/staging');
  await button(page, /^Race 1: Open A/).click();

  await button(page, 'Staging settings').click();
  await page.getByRole('radio', { name: 'Last, First: Smith, Jo' }).click();
  await page.getByRole('switch', { name: 'Show frame number' }).click();
  await button(page, 'Close').click();

  await expect(button(page, /^Pick 1:/)).toHaveText(/Smith, Jo\s*JH2PE07/);
  await page.reload();
  await expect(button(page, /^Pick 1:/)).toHaveText(/Smith, Jo\s*JH2PE07/);
  await expectStored(stager, event, 'racers', 'r23').toMatchObject({
    firstName: 'Jo',
    lastName: 'Smith',
  });
});

test('acceptance 8: stager edits the bike', async ({ page, event, workAs }) => {
  const stager = await workAs('stager', gatePath(event, 'open-m1'));
  await button(page, 'Menu for #23 Jo Smith').click();
  await button(page, 'Edit bike brand/frame number').click();

  await button(page, 'KTM').click();
  await field(page, 'Frame number').fill('VBKA123');
  await button(page, 'Save').click();

  await expectStored(stager, event, 'racers', 'r23').toMatchObject({
    bikeBrand: 'KTM',
    frameNumber: 'VBKA123',
  });
  const logged = await event.desktop.unappliedChanges();
  expect(logged.map((change) => [change.field, change.newValue]).sort()).toEqual([
    ['bikeBrand', 'KTM'],
    ['frameNumber', 'VBKA123'],
  ]);
});

test('acceptance 10: live reorder', async ({ page, event, workAs }) => {
  const inFlight = new Set();
  page.on('request', (request) => request.url().includes('/day') && inFlight.add(request));
  page.on('requestfinished', (request) => inFlight.delete(request));
  await page.clock.install();
  await workAs('stager', gatePath(event, 'open-m2'));
  await button(page, /^Pick 1: #23/).click();
  await expect.poll(presenceIn(event, 'open-m2')).toContain('present');
  // The page's clock is stepped by hand, so a slow machine can't stretch the three seconds.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));

  await swapFirstTwoOfRace5(event);
  await expect.poll(() => inFlight.size).toBe(0);
  await page.clock.runFor(3000);

  await expect(button(page, /^Pick 1: #7 José Muñoz.*Moved up/)).toBeVisible();
  await expect(button(page, /^Pick 2: #23 Jo Smith · Present.*Moved down/)).toBeVisible();
});

test('a tap made during a reorder goes to the rider who was pressed', async ({
  page,
  event,
  workAs,
}) => {
  await workAs('stager', gatePath(event, 'open-m2'));
  await button(page, /^Pick 1: #23/).hover();

  await page.mouse.down();
  await swapFirstTwoOfRace5(event);
  await expect(shown(page, 'Missing: 7, 23')).toBeVisible();
  await page.mouse.up();

  await expect(button(page, /^Pick 2: #23 Jo Smith · Present/)).toBeVisible();
  await expect(button(page, /^Pick 1: #7 José Muñoz · Waiting/)).toBeVisible();
});

test('a gate of 40 with two no-shows is staged in 5 taps', async ({ page, event, workAs }) => {
  await workAs('stager', gatePath(event, 'full-m1'));

  for (const name of [
    /^Menu for #200/,
    'Mark no-show',
    /^Menu for #201/,
    'Mark no-show',
    'Mark the rest present',
  ]) {
    await button(page, name).tap();
  }

  await expect(shown(page, '38 of 40 present. No-show: 200, 201')).toBeVisible();
  await expect
    .poll(presenceIn(event, 'full-m1'))
    .toEqual(['noShow', 'noShow', ...Array(38).fill('present')]);
});

test("offline, search finds a rider's motos and every gate opens", async ({
  page,
  context,
  workAs,
}) => {
  await Promise.all([waitForPreload(page), workAs('stager')]);
  await expect(button(page, /^Staging/)).toBeVisible();
  await context.setOffline(true);
  await button(page, /^Staging/).click();

  await page.getByRole('searchbox').fill('23');
  await expect(button(page, /^Race \d/)).toHaveText([
    /^1Open A/,
    /^2Vet 30/,
    /^5Open A/,
    /^6Vet 30/,
  ]);
  await button(page, /^Race 5/).click();
  await button(page, 'Next moto').click();

  await expect(page.getByRole('heading', { name: 'Race 6: Vet 30+' })).toBeVisible();
  await expect(button(page, /^Pick 1: #23.*In the race before/)).toBeVisible();
});

test('the announcer follows the current moto until they swipe away', async ({
  page,
  event,
  workAs,
}) => {
  const race = (name) => page.getByRole('heading', { name });
  await workAs('announcer', '/announcer');
  await expect(shown(page, 'No current moto')).toBeVisible();
  await event.desktop.callMoto({ motoId: 'open-m1' });
  await expect(button(page, /^#23 Jo Smith/)).toHaveText(
    /Millville, MN · Honda.*Dirt Works.*broken wrist/,
  );

  await (await fingerOn(page)).drag({ x: 330, y: 400 }, { x: 100, y: 400 });

  await expect(race('Race 2: Vet 30+')).toBeVisible();
  await event.desktop.callMoto({
    motoId: 'women-m1',
    statuses: [{ motoId: 'vet-m1', status: 'finished' }],
  });
  await expect(shown(page, 'Finished')).toBeVisible();
  await button(page, 'Back to current').click();
  await expect(race('Race 4: Women')).toBeVisible();
});

test('a tablet has the race order and the line-up side by side', async ({
  page,
  event,
  workAs,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await event.desktop.callMoto({ motoId: 'vet-m1' });
  await workAs('stager', '/staging');
  await expect(page.getByRole('heading', { name: 'Race 2: Vet 30+' })).toBeVisible();

  await button(page, /^Race 4/).click();

  const [race, pick] = [
    await centreOf(button(page, /^Race 4/)),
    await centreOf(button(page, /^Pick 1: #07/)),
  ];
  expect(pick.x - race.x).toBeGreaterThan(400);
});

test("the browser's Back asks before it discards a typed frame number", async ({
  page,
  workAs,
}) => {
  await workAs('stager', '/staging');
  await button(page, /^Race 1:/).click();
  await button(page, /^Menu for #23/).click();
  await button(page, /^Edit bike/).click();
  await field(page, 'Frame number').fill('VBKA123');

  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();

  await expect(field(page, 'Frame number')).toHaveValue('VBKA123');
});
