import { smallEvent, smallEventWith } from '../support/smallEvent';
import { button, expect, shown, test } from './fixtures';
import { centreOf, fingerOn } from './steps';

const NINE_OF_TEN = ['41', '23', '7', '07', '7X', '52', '68', '77', '118'];

const sheetPath = (event, ownId) => `/scoring/${event.idOf('motos', ownId)}`;
const plate = (page, number) => button(page, new RegExp(`^Plate #${number} `));
const view = (page, name) => page.getByRole('radio', { name }).click();
const places = (page) => button(page, /^\d+(st|nd|rd|th) · /);

async function tapPlates(page, numbers) {
  for (const number of numbers) await plate(page, number).tap();
}

async function onlyResult({ desktop }) {
  await expect.poll(desktop.submittedResults).toHaveLength(1);
  return (await desktop.submittedResults())[0];
}

test('acceptance 11: manual scoring is blocked when incomplete', async ({
  page,
  event,
  workAs,
}) => {
  await workAs('scorer', '/scoring');
  await button(page, /^Race 1: Open A/).click();
  await tapPlates(page, NINE_OF_TEN);

  await button(page, 'Submit').click();

  await expect(shown(page, 'Place or flag 1 missing rider.')).toBeVisible();
  await expect(button(page, /Missing$/)).toHaveText([/905Rex Hale/]);
  await expect(button(page, /Missing$/)).toBeInViewport();
  expect(await event.desktop.submittedResults()).toEqual([]);
});

test('acceptance 12: manual scoring happy path', async ({ page, event, workAs }) => {
  await workAs('scorer', sheetPath(event, 'open-m1'));
  await tapPlates(page, NINE_OF_TEN);
  await view(page, 'Order');
  await button(page, '#905 Rex Hale').click();
  await button(page, 'Mark DNF').click();

  await button(page, 'Submit').click();
  const { id, rows } = await onlyResult(event);
  await event.desktop.decide(id, { status: 'accepted' });

  expect(rows).toEqual([
    ...NINE_OF_TEN.map((number, index) => ({
      entryId: `open-${number}`,
      place: index + 1,
      flag: 'finished',
    })),
    { entryId: 'open-905', place: null, flag: 'dnf' },
  ]);
  await expect(shown(page, /^Accepted$/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Race 1: Open A.*Accepted/)).toBeVisible();
});

test('forty plates fit, stay where they are, and count every quick tap in order', async ({
  page,
  context,
  event,
  workAs,
}) => {
  await workAs('scorer', sheetPath(event, 'full-m1'));
  await expect(plate(page, '239')).toBeInViewport({ ratio: 1 });
  const pack = ['239', '200', '217', '216', '231'];
  const spots = () => Promise.all(pack.map((number) => centreOf(plate(page, number))));
  const before = await spots();

  const redrawn = smallEventWith({ entries: { late: { racerId: 'r7', classId: 'full' } } });
  redrawn.motos[2].picks.splice(1, 1, 'late');
  await event.desktop.publish(redrawn);
  await expect(plate(page, '201')).toHaveText(/Removed/);
  await context.setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  const finger = await fingerOn(page);
  await Promise.all(before.flatMap((spot) => [finger.press(spot), finger.lift()]));

  for (const [index, number] of pack.entries())
    await expect(plate(page, number)).toContainText(`${number}${index + 1}`);
  expect(await spots()).toEqual(before);
});

test('a line is dragged by touch, and the draft survives a reload', async ({
  page,
  event,
  workAs,
}) => {
  await workAs('scorer', sheetPath(event, 'vet-m1'));
  for (const number of ['23', '41', '52']) {
    await plate(page, number).tap();
    await page.reload();
  }
  await view(page, 'Order');
  await expect(places(page)).toHaveText([/^1st23/, /^2nd41/, /^3rd52/]);
  const handle = (place) => page.getByRole('img', { name: `Drag ${place}` });
  // The list accepts a drag only after it has measured its rows and positioned them absolutely.
  await expect(page.locator('[style*="position: absolute"]', { has: handle('1st') })).toHaveText(
    /^1st23Jo Smith\W*$/,
  );

  await (await fingerOn(page)).drag(await centreOf(handle('1st')), await centreOf(handle('3rd')));

  await expect(button(page, '3rd · #23 Jo Smith')).toBeVisible();
  await page.reload();
  await expect(plate(page, '41')).toHaveText('411st');
});

test('a result submitted offline arrives once, and a rejected one is back in draft, whole', async ({
  page,
  context,
  event,
  workAs,
}) => {
  await workAs('scorer', sheetPath(event, 'vet-m1'));
  await tapPlates(page, ['23', '41', '52']);
  await context.setOffline(true);
  await button(page, 'Submit').dblclick();
  await expect(shown(page, /^Waiting to send$/)).toBeVisible();
  await expect(shown(page, 'Offline – 1 changes pending')).toBeVisible();
  await context.setOffline(false);

  await event.desktop.decide((await onlyResult(event)).id, {
    status: 'rejected',
    reason: '52 beat 41',
  });

  await expect(shown(page, '52 beat 41')).toBeVisible();
  await button(page, '3rd · #52 Kit Larsen').click();
  await button(page, 'Move up').click();
  await button(page, 'Close').click();
  await button(page, 'Submit').click();
  expect((await onlyResult(event)).rows.map((row) => row.entryId)).toEqual([
    'vet-23',
    'vet-52',
    'vet-41',
  ]);
});

test('a result that a late entry made incomplete is refused, and back in draft with the reason', async ({
  page,
  context,
  event,
  workAs,
}) => {
  await event.desktop.publish(
    smallEventWith({ motos: { 'vet-m1': { picks: ['vet-23', 'vet-41'] } } }),
  );
  await workAs('scorer', sheetPath(event, 'vet-m1'));
  await tapPlates(page, ['41', '23']);
  await context.setOffline(true);
  await button(page, 'Submit').click();

  await event.desktop.publish(smallEvent());
  await context.setOffline(false);

  await expect(shown(page, 'Refused, and back in draft')).toBeVisible();
  await expect(shown(page, '1 rider must still be placed or flagged.')).toBeVisible();
  await expect(places(page)).toHaveText([/^1st41/, /^2nd23/]);
  await expect(button(page, '#52 Kit Larsen')).toBeVisible();
});
