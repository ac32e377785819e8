import { expect, test } from 'vitest';
import { LIST, SUNDAY, without } from './support/eventFolder';
import { sharedTrack, trackside } from './support/trackside';

const track = sharedTrack();
const LONG_AGO = new Date(Date.now() - 1000);

test('a deleted row withdraws its entry, and putting it back restores the same gate pick', async () => {
  const { folder, bridge, phone } = await trackside(track);
  const gate = await phone.gate(1);
  folder.save(LIST, without(SUNDAY, 'Okafor'));
  await bridge.turn();
  expect(await phone.entry('41')).toBeUndefined();
  expect(folder.gate(1)).toEqual(gate.filter((plate) => plate !== '41'));
  expect(bridge.told).toContain('Withdrew #41 Sam Okafor, 250 B. Put the row back to undo that.');

  folder.save(LIST, SUNDAY);
  await bridge.turn();
  expect(await phone.gate(1)).toEqual(gate);
});

test('a rider who checked in while the bridge was cut off is withdrawn only on a yes', async () => {
  const { folder, bridge, phone, cable } = await trackside(track);
  cable.pull();
  folder.save(LIST, without(SUNDAY, 'Okafor'));
  await bridge.tower.turn();
  await phone.checkIn('41');
  cable.plug();
  await bridge.turn();
  expect(bridge.status().questions).toMatchObject([
    { details: ['#41 Sam Okafor, 250 B (checked in)'] },
  ]);
  expect(await phone.entry('41')).toBeDefined();

  await bridge.answer('yes');
  expect(await phone.entry('41')).toBeUndefined();
});

test('many deleted rows need a yes, and a no is remembered', async () => {
  const rows = Array.from({ length: 20 }, (_, index) => ({
    No: index + 1,
    Name: `Rider ${index}`,
  }));
  const { folder, bridge, phone } = await trackside(track, { [LIST]: rows });
  folder.save(LIST, rows.slice(6));
  await bridge.turn();
  expect(bridge.status().questions[0].text).toBe(
    'Withdraw 6 entries that the lists no longer have?',
  );

  await bridge.answer('no');
  await bridge.restart();
  await bridge.turn();
  expect(bridge.status().questions).toEqual([]);
  expect((await phone.look()).riding).toHaveLength(20);
});

test.each([
  ['a deleted list', (folder) => folder.remove(LIST)],
  ['a slip in a number', (folder) => folder.edit(LIST, '41,250', '41414,250')],
])('%s removes nobody unasked', async (_what, mishap) => {
  const { folder, bridge, phone } = await trackside(track);
  mishap(folder);
  await bridge.turn();
  expect((await phone.look()).riding).toHaveLength(9);
  expect(bridge.status().questions).toHaveLength(1);
});

test('a list cut off at any byte changes nothing on the phones', async () => {
  const { folder, bridge, phone } = await trackside(track);
  await phone.edit('41', { transponderId: '777' });
  await bridge.turn();
  const revision = await phone.getRevision();

  const lastRowDeleted = SUNDAY.indexOf('905,');
  for (let length = 0; length <= SUNDAY.length; length += 1) {
    if (length === lastRowDeleted || length === lastRowDeleted - 1) continue;
    folder.save(LIST, SUNDAY.slice(0, length), LONG_AGO);
    await bridge.turn();
    expect(await phone.getRevision(), `cut at ${length}`).toBe(revision);
  }
  expect(bridge.status()).toMatchObject({ questions: [], problems: [] });
}, 120_000);

test('the withdrawal question lists checked-in riders first', async () => {
  const { folder, bridge, phone } = await trackside(track);
  await phone.checkIn('905');
  folder.remove(LIST);
  await bridge.turn();
  expect(bridge.status().questions[0].details[0]).toBe('#905 Rex Hale, Vet 30+ (checked in)');
});
