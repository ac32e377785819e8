import { isAllowed } from '../support/directSql';
import { smallEventWith } from '../support/smallEvent';
import { button, expect, field, shown, test } from './fixtures';
import { entryPath, expectStored } from './steps';

test('acceptance 5: transponder mismatch', async ({ page, track, event, workAs }) => {
  await event.desktop.reportSightings([
    { transponderId: '7654321', seenAt: track.now().toISOString() },
  ]);
  const desk = await workAs('checkin', entryPath(event, 'open-23'));
  await button(page, 'Verify transponder').click();

  await field(page, 'Transponder ID on the bike').fill('7654321');
  await button(page, 'Verify').click();

  await expect(shown(page, /^Mismatch$/)).toBeVisible();
  await expectStored(desk, event, 'entries', 'open-23').toMatchObject({
    transponderStatus: 'mismatch',
  });
});

test("offline, another rider's transponder is named, and can be assigned", async ({
  page,
  context,
  track,
  event,
  workAs,
}) => {
  await event.desktop.reportSightings([
    { transponderId: '2000007', seenAt: track.now().toISOString() },
  ]);
  const desk = await workAs('checkin', `${entryPath(event, 'open-23')}/transponder`);
  await field(page, 'Transponder ID on the bike').fill('2000007');
  await context.setOffline(true);
  await button(page, 'Verify').click();
  await expect(shown(page, 'It belongs to #7 José Muñoz.')).toBeVisible();

  await button(page, 'Assign this transponder').click();

  await expect(shown(page, /^Verified$/)).toBeVisible();
  await context.setOffline(false);
  await expectStored(desk, event, 'entries', 'vet-23').toMatchObject({
    transponderStatus: 'verified',
  });
});

test('acceptance 6: class transfer at capacity', async ({ page, event, workAs }) => {
  const desk = await workAs('checkin', entryPath(event, 'open-7'));
  const before = await event.desktop.roster();
  await button(page, 'Transfer class: Open A').click();

  await button(page, /^250 C/).click({ force: true });

  await expect(button(page, /^250 C/)).toBeDisabled();
  await expect(
    shown(page, 'Gate at capacity (40/40). Only a promoter can override that.'),
  ).toBeVisible();
  const insisting = desk.write('transferClass', event.idOf('entries', 'open-7'), {
    classId: event.idOf('classes', 'full'),
  });
  await expect(insisting).rejects.toThrow('at capacity');
  expect(await event.desktop.roster()).toEqual(before);
});

test('a promoter overrides a full gate behind a confirmation', async ({ page, event, workAs }) => {
  const promoter = await workAs('promoter', `${entryPath(event, 'open-7')}/transfer`);
  await button(page, /^250 C/).click();
  await button(page, 'Override and transfer').click();

  await expect(shown(page, 'Race 3 · Moto 1 · Gate pick 41')).toBeVisible();
  await expectStored(promoter, event, 'entries', 'open-7').toMatchObject({
    classId: event.idOf('classes', 'full'),
  });
});

test('a transfer queued offline and then refused undoes itself and says why', async ({
  page,
  context,
  event,
  workAs,
}) => {
  await workAs('checkin', `${entryPath(event, 'open-7')}/transfer`);
  await button(page, /^Vet 30\+: 37 gates open/).click();
  await context.setOffline(true);
  await button(page, 'Transfer').click();
  await expect(shown(page, 'Race 2 · Moto 1 · Gate pick 4')).toBeVisible();

  await event.desktop.publish(smallEventWith({ classes: { vet: { gateCapacity: 3 } } }));
  await context.setOffline(false);

  await expect(shown(page, 'Race 1 · Moto 1 · Gate pick 2')).toBeVisible();
  await button(page, '1 change was refused. See why').click();
  await expect(shown(page, 'Transfer #7 José Muñoz from Open A to Vet 30+')).toBeVisible();
  await expect(shown(page, 'at capacity (3/3)')).toBeVisible();
});

test('acceptance 9: announcer is read-only', async ({ page, track, event, workAs }) => {
  const announcer = await workAs('announcer', entryPath(event, 'open-7'));

  await expect(page.getByRole('textbox')).toHaveCount(11);
  for (const input of await page.getByRole('textbox').all()) await expect(input).toBeDisabled();
  await expect(shown(page, "The Announcer role can't edit racers.")).toBeVisible();
  await expect(field(page, 'Member number')).toHaveValue('');
  await expect(button(page, /Check in|Verify|Transfer|Save/)).toHaveCount(0);

  const edit = announcer.write('editRacer', event.idOf('racers', 'r7'), {
    fields: { notes: 'Mine' },
  });
  await expect(edit).rejects.toMatchObject({ status: 403 });
  expect(await isAllowed(track, announcer, "update racers set notes = 'Mine'")).toBe(false);
});

test('a refresh leaves typing alone, Save sends only that, and the loser is shown', async ({
  page,
  event,
  workAs,
}) => {
  await workAs('checkin', entryPath(event, 'open-23'));
  await field(page, 'Hometown').fill('Elko, MN');

  await event.desktop.publish(
    smallEventWith({ racers: { r23: { hometown: 'Desktown', bikeBrand: 'Beta' } } }),
  );

  await expect(field(page, 'Bike brand')).toHaveValue('Beta');
  await expect(field(page, 'Hometown')).toHaveValue('Elko, MN');
  const sent = page.waitForRequest((request) => request.method() === 'PATCH');
  await button(page, 'Save').click();
  expect((await sent).postDataJSON().fields).toEqual({ hometown: 'Elko, MN' });
  await expect(
    shown(page, /Kept “Elko, MN” from a phone.*“Desktown” from the desktop/),
  ).toBeVisible();
});

test('a bad field is flagged beside it, and leaving with it unsaved asks', async ({
  page,
  workAs,
}) => {
  await workAs('checkin', '/entries');
  await button(page, /^#7 José/).click();
  await field(page, 'Transponder ID').fill('12345678');
  await button(page, 'Save').click();
  await expect(shown(page, /^Transponder ID can have at most 7 digits/)).toBeVisible();

  for (const leave of [
    () => button(page, 'Back').click(),
    () => page.evaluate(() => history.back()),
  ]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Transponder ID')).toHaveValue('12345678');
  }

  await button(page, 'Back').click();
  await button(page, 'Discard and leave').click();
  await expect(page.getByRole('heading', { name: 'Race Entries' })).toBeVisible();
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("a card that expires on the event's date is valid", async ({ page, event, workAs }) => {
      const desk = await workAs('checkin', entryPath(event, 'open-07'));
      await field(page, 'Membership expiry').fill('6/14/25');
      await button(page, 'Save').click();

      await expect(shown(page, 'Good through Jun 14, 2025.')).toBeVisible();
      await expectStored(desk, event, 'entries', 'open-07').toMatchObject({
        membershipStatus: 'valid',
      });
    });
  });
}
