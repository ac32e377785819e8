import { entryCode } from '../../domain/entryCodes';
import { barcode, printedCard, test } from './camera';
import { button, expect, field, shown } from './fixtures';
import { entryPath, expectStored } from './steps';

const cardCode = (number, name) =>
  barcode('qrcode', `member=${number};name=${name};exp=2025-12-31`);

test('acceptance 3: verify a valid membership by QR', async ({ holdUp, event }) => {
  const { page, desk } = await holdUp(
    cardCode('1122334', 'SMITH, JO'),
    entryPath(event, 'open-23'),
  );
  await expect(field(page, 'Member number')).toHaveValue('');

  await button(page, 'Verify membership').click();
  await expect(shown(page, /^Valid$/)).toBeVisible();
  await button(page, 'Done').click();

  await expect(field(page, 'Member number')).toHaveValue('1122334');
  await expect(field(page, 'Membership expiry')).toHaveValue('2025-12-31');
  await expectStored(desk, event, 'entries', 'open-23').toMatchObject({
    membershipStatus: 'valid',
  });
});

test('acceptance 4: detect an expired membership by OCR', async ({ holdUp, event }) => {
  const card = printedCard(
    'Northland Riders Association',
    'JO SMITH',
    'Member # 1122334',
    'Member since 04/2019',
    'Expires 01/31/2025',
  );
  const { page, desk } = await holdUp(card, '/entries');
  await button(page, /^#23 Jo Smith, Open A/).click();
  await button(page, 'Scan card').click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);

  await button(page, 'Read card').click();
  await expect(field(page, 'Name on the card')).toHaveValue('JO SMITH', { timeout: 60_000 });
  await expect(field(page, 'Member number')).toHaveValue('1122334');
  await expectStored(desk, event, 'racers', 'r23').toMatchObject({ memberNumber: '' });
  await button(page, 'Confirm card').click();

  await expectStored(desk, event, 'entries', 'open-23').toMatchObject({
    membershipStatus: 'expired',
  });
  await button(page, 'Back').click();
  const badge = button(page, /^#23 Jo Smith, Open A/).getByText('Expired');
  await expect(badge.locator('xpath=preceding-sibling::*')).toHaveCSS('color', 'rgb(153, 27, 27)');
});

test('from an open scanner, one tap checks in a rider with a valid card and two classes', async ({
  holdUp,
  event,
}) => {
  const { page, desk } = await holdUp(cardCode('1122334', 'Jo Smith'), '/scan');
  await expect(shown(page, 'Membership valid')).toBeVisible();

  await button(page, 'Check in all classes').click();

  for (const entry of ['open-23', 'vet-23']) {
    await expectStored(desk, event, 'entries', entry).toMatchObject({
      checkedIn: true,
      membershipStatus: 'valid',
    });
  }
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.locator('video')).toBeVisible();
});

test('a card whose number differs from the stored one asks before it fills anything', async ({
  holdUp,
  event,
}) => {
  const { page, desk } = await holdUp(cardCode('9988776', 'Ada Berg'), '/scan');
  await expect(shown(page, 'Entered with member number 4400772, not 9988776.')).toBeVisible();
  await expectStored(desk, event, 'racers', 'r07').toMatchObject({ memberNumber: '4400772' });

  await button(page, /^#07 Ada Berg/).click();

  await expectStored(desk, event, 'racers', 'r07').toMatchObject({ memberNumber: '9988776' });
});

test('an entry code checks in, and a second scan opens the racer and says when', async ({
  holdUp,
  event,
}) => {
  const { page } = await holdUp(
    barcode('qrcode', entryCode(event.idOf('entries', 'open-7'))),
    '/scan',
  );
  await button(page, 'Check in').click();
  await expect(shown(page, '#7 José Muñoz checked in')).toBeVisible();

  await page.reload();

  await expect(shown(page, /already checked in at \d/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Racer Detail' })).toBeVisible();
});

for (const [code, message] of [
  [entryCode('elsewhere123'), 'That code is from another event'],
  ['https://cards.example/m/<b>1</b>', 'https://cards.example/m/<b>1</b>'],
]) {
  test(`the scanner answers ${code} with "${message}"`, async ({ holdUp }) => {
    const { page } = await holdUp(barcode('qrcode', code), '/scan');
    await expect(shown(page, message)).toBeVisible();
  });
}

test("a transponder's barcode is verified", async ({ holdUp, track, event }) => {
  await event.desktop.reportSightings([
    { transponderId: '1234567', seenAt: track.now().toISOString() },
  ]);
  const { page } = await holdUp(
    barcode('code128', '1234567', 640),
    `${entryPath(event, 'open-23')}/transponder`,
  );
  await button(page, 'Scan barcode').click();
  await expect(shown(page, /^Verified$/)).toBeVisible();
});

test('with no camera, the scanner and the card are typed instead', async ({
  page,
  event,
  workAs,
}) => {
  const desk = await workAs('checkin', '/scan');
  await expect(shown(page, 'No camera, so type it in')).toBeVisible();
  await page.getByRole('searchbox').fill('smith');
  await button(page, '#23 Jo Smith').click();
  await button(page, 'Open racer').click();
  await button(page, 'Scan card').click();
  await expect(field(page, 'Name on the card')).toBeVisible();

  await field(page, 'Member number').fill('204518');
  await field(page, 'Membership expiry').fill('life');
  await button(page, 'Confirm card').click();

  await expect(shown(page, 'Life member.')).toBeVisible();
  await expectStored(desk, event, 'racers', 'r23').toMatchObject({ memberExpiry: '9999-12-31' });
});
