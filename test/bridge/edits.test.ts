import { expect, onTestFinished, test } from 'vitest';
import { HOUR, MINUTE } from '../../domain/limits';
import { LIST, SUNDAY } from './support/eventFolder';
import { sharedTrack, trackside } from './support/trackside';

const track = sharedTrack();
const minutesAgo = (minutes) => new Date(Date.now() - minutes * MINUTE);

test('only the cells that changed count as edits, however the list is exported again', async () => {
  const { folder, bridge, phone } = await trackside(track);
  await phone.edit('7', { hometown: 'Red Wing', bikeBrand: 'Beta', memberNumber: '555' });
  const rows = folder
    .rows(LIST)
    .reverse()
    .map(({ Transponder: _dropped, ...row }) => row);
  folder.save(
    LIST,
    rows.map((row) => (row.No === '7' ? { ...row, Bike: 'Sherco' } : row)),
  );
  await bridge.turn();

  expect(await phone.entry('7')).toMatchObject({
    hometown: 'Red Wing',
    memberNumber: '555',
    bikeBrand: 'Sherco',
    transponderId: '2000007',
  });
  expect((await phone.look()).day.entries.size).toBe(9);
});

test('each cell is stamped with the save that changed it, though the server hears of them later', async () => {
  const { folder, bridge, phone, cable } = await trackside(track);
  cable.pull();
  folder.save(LIST, SUNDAY.replace('Elko', 'Anoka'), minutesAgo(30));
  await bridge.tower.turn();
  await phone.edit(
    '7',
    { hometown: 'Red Wing', bikeBrand: 'Beta' },
    { at: minutesAgo(20).toISOString() },
  );
  folder.save(LIST, folder.text(LIST).replace('Yamaha', 'Sherco'), minutesAgo(10));
  await bridge.tower.turn();
  await bridge.restart();
  cable.plug();
  await bridge.turn();

  expect(await phone.entry('7')).toMatchObject({ hometown: 'Red Wing', bikeBrand: 'Sherco' });
});

test('a scoring computer whose clock is an hour slow still wins with a later edit', async () => {
  track.moveClock(HOUR);
  onTestFinished(() => track.moveClock(-HOUR));
  const { folder, bridge, phone } = await trackside(track);
  await phone.edit(
    '7',
    { hometown: 'Red Wing' },
    { at: new Date(track.now() - MINUTE).toISOString() },
  );
  folder.edit(LIST, 'Elko', 'Anoka');
  await bridge.turn();
  expect((await phone.entry('7')).hometown).toBe('Anoka');
});

test.each([
  ['a name', '41', 'Sam,Okafor', 'Samuel,Okafore', { number: '41', lastName: 'Okafore' }],
  ['a number', '41', '41,250', '414,250', { number: '414', lastName: 'Okafor' }],
  [
    'both, by member number',
    '7',
    '7,250 B,José,Muñoz',
    '77,250 B,Joe,Munos',
    { number: '77', lastName: 'Munos' },
  ],
  ['a name in both of its rows', '23', 'Smith', 'Smyth', { number: '23', lastName: 'Smyth' }],
  ['a transponder', '41', '2000041', '3000041', { number: '41', transponderId: '3000041' }],
  ['a class', '41', '41,250 B', '41,Vet 30+', { number: '41', className: 'Vet 30+' }],
])('correcting %s makes no second rider', async (_what, number, from, to, corrected) => {
  const { folder, bridge, phone } = await trackside(track);
  await phone.checkIn(number, '250 B');
  const { id } = await phone.entry(number, '250 B');
  folder.edit(LIST, from, to);
  await bridge.turn();

  const { day, riding } = await phone.look();
  expect(riding.find((entry) => entry.id === id)).toMatchObject({ ...corrected, checkedIn: true });
  expect([day.racers.size, day.entries.size]).toEqual([8, 9]);
});

test("another rider who takes over a plate gets none of the first one's check-in", async () => {
  const { folder, bridge, phone } = await trackside(track);
  await phone.checkIn('7');
  folder.edit(LIST, 'José,Muñoz,Elko,Yamaha,4400772', 'Lou,Moss,Elko,Yamaha,9900111');
  await bridge.turn();
  await bridge.answer('yes');
  expect(await phone.entry('7')).toMatchObject({ lastName: 'Moss', checkedIn: false });
});

test("an edit in either of a rider's rows counts, and a plate of its own parts a row from the rest", async () => {
  const { folder, bridge, phone } = await trackside(track);
  await phone.checkIn('23', 'Vet 30+');
  await phone.edit('23', { sponsors: 'Dirt Works' });
  folder.edit(LIST, 'Vet 30+,Jo,Smith,Millville,Honda', 'Vet 30+,Jo,Smith,Zumbro Falls,KTM');
  await bridge.turn();
  expect(await phone.entry('23', '250 B')).toMatchObject({
    hometown: 'Zumbro Falls',
    bikeBrand: 'Honda / KTM',
  });

  folder.edit(LIST, '23,Vet', '23X,Vet');
  await bridge.turn();
  expect(await phone.entry('23X')).toMatchObject({
    className: 'Vet 30+',
    checkedIn: true,
    sponsors: 'Dirt Works',
    bikeBrand: 'KTM',
  });
  expect(await phone.entry('23')).toMatchObject({ className: '250 B', bikeBrand: 'Honda' });
});

test('a renamed class keeps its motos and its picks', async () => {
  const { folder, bridge, phone } = await trackside(track);
  const before = await phone.look();
  folder.edit(LIST, '250 B', '250 Intermediate');
  await bridge.turn();
  const after = await phone.look();
  expect(after.entry('7').className).toBe('250 Intermediate');
  expect([after.moto(1), after.gate(1)]).toEqual([before.moto(1), before.gate(1)]);
});

test('out/competitors.csv, taken through the scoring program and saved as the list, changes nothing', async () => {
  const columns = { Additional1: 'bikeBrand', Additional2: 'ignore' };
  const { folder, bridge, phone } = await trackside(track, undefined, { columns });
  await phone.transfer('41', 'Vet 30+');
  await phone.edit('41', { number: '14', lastName: 'Okafore' });
  await bridge.turn();
  const before = (await phone.look()).riding;
  expect(folder.rows('out/competitors.csv').find(({ No }) => No === '14')).toMatchObject({
    Class: 'Vet 30+',
    FirstName: 'Sam',
    LastName: 'Okafore',
    Transponder1: '2000041',
    Additional1: 'KTM',
    Additional2: '',
    Additional3: 'Ames',
  });

  folder.save(LIST, folder.text('out/competitors.csv'));
  await bridge.turn();
  expect(new Set((await phone.look()).riding)).toEqual(new Set(before));
  expect(bridge.problems()).toEqual([]);
});

test('a transfer that the operator copies into the list enters nobody twice', async () => {
  const { folder, bridge, phone } = await trackside(track);
  await phone.checkIn('41');
  await phone.transfer('41', 'Vet 30+');
  folder.save('entries/Vet 30+.csv', 'No,Name\n41,Sam Okafor\n');
  await bridge.turn();
  folder.edit(LIST, /^41,.*\n/gm, '');
  await bridge.turn();

  const { riding } = await phone.look();
  expect(riding.filter(({ number }) => number === '41')).toMatchObject([
    { className: 'Vet 30+', checkedIn: true },
  ]);
});

test('dates that could be read either way wait for the answer', async () => {
  const { bridge, phone } = await trackside(track, {
    [LIST]: 'No,Name,Expires\n23,Jo Smith,03/04/2031\n',
  });
  expect((await phone.entry('23')).memberExpiry).toBeNull();
  expect(bridge.status().questions[0].choices.map(({ label }) => label)).toEqual([
    'Mar 4, 2031',
    'Apr 3, 2031',
  ]);
  await bridge.answer('day-first');
  expect((await phone.entry('23')).memberExpiry).toBe('2031-04-03');
  expect(bridge.status()).toMatchObject({ questions: [], problems: [] });
});

test('lists that together pass the limit are refused, and the event goes on as it was', async () => {
  const { folder, bridge, phone } = await trackside(track);
  const crowd = (name) => Array.from({ length: 5000 }, (_, No) => ({ No, Name: `${name} Rider` }));
  for (const name of ['Big', 'Bigger']) folder.save(`entries/${name}.csv`, crowd(name));
  folder.edit(LIST, 'Elko', 'Anoka');
  await bridge.turn();
  expect(bridge.problems()).toEqual([expect.stringContaining('At most 10000')]);

  for (const name of ['Big', 'Bigger']) folder.remove(`entries/${name}.csv`);
  await bridge.turn();
  const { day, entry } = await phone.look();
  expect([day.entries.size, entry('7').hometown]).toEqual([9, 'Anoka']);
});

test("out/competitors.csv gives back the club's own columns as they came", async () => {
  const list =
    'No,Class,FirstName,LastName,CarRegistration,DriverRegistration,Transponder1,Transponder2,Additional1,Additional2\n23,Open,Jo,Smith,0a1b,4e5f,111,222,Paid,\n';
  const { folder, bridge, phone } = await trackside(track, { [LIST]: list });
  await phone.edit('23', { transponderId: '333', hometown: 'Elko' });
  await bridge.turn();
  expect(folder.rows('out/competitors.csv')).toMatchObject([
    { ...folder.rows(LIST)[0], Transponder1: '333', Additional2: 'Elko' },
  ]);
});

test('out/competitors.csv keeps an Additional column that holds the state', async () => {
  const files = { [LIST]: 'No,FirstName,LastName,Additional1\n23,Jo,Smith,MN\n' };
  const { folder } = await trackside(track, files, { columns: { Additional1: 'state' } });
  expect(folder.rows('out/competitors.csv')).toMatchObject([{ Additional1: 'MN' }]);
});
