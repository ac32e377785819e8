import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { lens } from '../fakes/phoneCamera';
import { smallEventWith } from '../support/smallEvent';
import { pass, tap, type, workAs } from './phone';

const jo =
  (rest = '') =>
  ({ idOf }) =>
    `/entry/${idOf('entries', 'open-23')}${rest}`;

async function holdUp(data) {
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data });
  await pass(500);
}

test('a card is scanned and checked in once, however long it is held up', async () => {
  lens.allowed = true;
  const { stored } = await workAs('checkin', '/scan');
  const card = '1122334|Jo Smith|12/31/2025';
  await tap('Turn the torch on');
  await holdUp(card);
  await tap('Check in all classes');
  for (let reading = 0; reading < 10; reading += 1) await holdUp(card);

  expect(await stored('entries', 'vet-23')).toMatchObject({
    checkedIn: true,
    membershipStatus: 'valid',
  });
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  expect(screen.queryByText('Membership valid')).toBeNull();
});

test('a card that matches two racers asks whose it is', async () => {
  lens.allowed = true;
  const { stored } = await workAs(
    'checkin',
    '/scan',
    smallEventWith({ racers: { r905: { firstName: 'Jo', lastName: 'Smith' } } }),
  );
  await holdUp('1122334|Jo Smith|12/31/2025');
  await tap('#905 Jo Smith');

  expect(await stored('racers', 'r905')).toMatchObject({ memberNumber: '1122334' });
  expect(await stored('racers', 'r23')).toMatchObject({ memberNumber: '' });
});

test('an unreadable card says so, a wrong number is one tap to fix, and no photo is left', async () => {
  Object.assign(lens, { allowed: true, textBlocks: ['~ ii'] });
  const { stored } = await workAs('checkin', jo('/card-scan'));
  await tap('Read card');
  expect(screen.getByText("Couldn't read that card")).toBeOnTheScreen();

  lens.textBlocks = ['JONES, PAT\n1122334', 'Call 8005550142', 'EXP 01/25'];
  await tap('Read card');
  expect(screen.getByText('Read as Jan 31, 2025.')).toBeOnTheScreen();
  await tap('1122334');
  await tap('Confirm card');

  expect(
    await screen.findByText(
      'Member 1122334. Ran out on Jan 31, 2025. The card says PAT JONES, not Jo Smith.',
    ),
  ).toBeOnTheScreen();
  expect(await stored('entries', 'open-23')).toMatchObject({ membershipStatus: 'expired' });
  expect([...lens.photos]).toEqual([]);
});

test('with the camera denied, a transponder is typed and the settings are a tap away', async () => {
  await workAs('checkin', jo('/transponder'));
  await tap('Scan barcode');
  await tap('Open settings');
  await type('Transponder ID on the bike', '555');
  await tap('Verify');

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Transponder ID on the bike')).toHaveProp('inputMode', 'numeric');
  expect(screen.getByText('Not seen')).toBeOnTheScreen();
  expect(screen.getByText(/555 differs from the entry/)).toBeOnTheScreen();
});

test('a transfer goes to the division that the user picks', async () => {
  const second = { classId: 'women', label: 'Moto 1', order: 9, division: '2', picks: [] };
  await workAs('checkin', jo('/transfer'), smallEventWith({ motos: { second } }));
  await tap(/^Women/);
  await tap(/^Division 2/, 'radio');
  await tap('Transfer');

  expect(await screen.findByText('Race 9 · Moto 1, Division 2 · Gate pick 1')).toBeOnTheScreen();
});

test("the system's Back asks about unsaved edits", async () => {
  await workAs('checkin', '/entries');
  await tap(/^#7 José/);
  await type('Hometown', 'Elko');

  act(() => router.back());
  await tap('Keep editing');

  expect(screen.getByLabelText('Hometown')).toHaveDisplayValue('Elko');
});

test('Back asks before it discards a typed membership card', async () => {
  await workAs('checkin', jo());
  await tap('Verify membership');
  await type('Name on the card', 'Jo Smith');

  await tap('Back');
  await tap('Keep editing');

  expect(screen.getByLabelText('Name on the card')).toHaveDisplayValue('Jo Smith');
});

test('the notes field says that the announcer sees it', async () => {
  await workAs('checkin', jo());

  expect(await screen.findByText('Visible to the announcer.')).toBeOnTheScreen();
});

test('a scanned link is shown as selectable text instead of being opened', async () => {
  const url = 'https://cards.example/m/1234567';
  lens.allowed = true;
  await workAs('checkin', '/scan');

  await holdUp(url);

  expect(screen.getByText(url)).toHaveProp('selectable', true);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('an open card form takes an expiry that another phone saved', async () => {
  const { hire, idOf } = await workAs('checkin', jo('/membership'));
  const colleague = await hire('checkin');

  await colleague.write('editRacer', idOf('racers', 'r23'), {
    fields: { memberExpiry: '2026-12-31' },
  });
  await pass(2000);

  expect(screen.getByText('Read as Dec 31, 2026.')).toBeOnTheScreen();
});

test('a transponder cannot be assigned once the field holds another ID', async () => {
  await workAs('checkin', jo('/transponder'));
  await type('Transponder ID on the bike', '0555');
  await tap('Verify');
  expect(screen.getByText('Assign this transponder')).toBeOnTheScreen();

  await type('Transponder ID on the bike', '556');

  expect(screen.queryByText('Assign this transponder')).toBeNull();
});
