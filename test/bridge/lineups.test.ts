import { expect, test } from 'vitest';
import { raceOrder } from '../../domain/lineups';
import { LIST, SUNDAY } from './support/eventFolder';
import { sharedTrack, trackside } from './support/trackside';

const track = sharedTrack();
const LINEUPS = 'lineups.csv';
const BY_PLATE = ['7', '23', '41', '52', '68'];

async function programOn(phone) {
  const { day } = await phone.look();
  return raceOrder(day).map((moto) =>
    `${moto.order} ${day.classes.get(moto.classId).name} ${moto.label} ${moto.division}`.trim(),
  );
}

test('a class larger than the gate is drawn in even divisions, and a late entry joins the emptier', async () => {
  const { folder, bridge, phone } = await trackside(track, undefined, { gateSize: 4 });
  expect(await programOn(phone)).toEqual([
    '1 250 B Moto 1 1',
    '2 250 B Moto 1 2',
    '3 Vet 30+ Moto 1',
    '4 250 B Moto 2 1',
    '5 250 B Moto 2 2',
    '6 Vet 30+ Moto 2',
  ]);
  expect([1, 2].map((race) => folder.gate(race).length)).toEqual([3, 2]);
  expect(new Set([1, 2].flatMap(folder.gate))).toEqual(new Set(BY_PLATE));

  const drawn = folder.gate(2);
  folder.save(
    LIST,
    `${SUNDAY}99,250 B,Lou,Moss,,,,\n98,Vet 30+,Al,Moss,,,,\n5,Women,Bea,Moss,,,,\n`,
  );
  await bridge.turn();
  for (const race of [2, 5]) expect(await phone.gate(race)).toEqual([...drawn, '99']);
  expect((await programOn(phone)).slice(6)).toEqual(['7 Women Moto 1', '8 Women Moto 2']);
  expect(bridge.problems()).toContain(
    'lineups.csv: Race 3: Vet 30+, Moto 1 has 5 riders for a gate of 4.',
  );
});

test("the operator's own file is the race order, shared gates included, and nothing is drawn", async () => {
  const lineups =
    'Sunday\n\nRACE #;class;MOTO;Plate\n1;vet 30+;Main;905\n1;vet 30+;Main;07\n1;250B;Main;68\n';
  const { folder, phone } = await trackside(track, { [LIST]: SUNDAY, [LINEUPS]: lineups });
  expect((await programOn(phone)).sort()).toEqual(['1 250 B Main', '1 Vet 30+ Main']);
  const vets = folder.rows(LINEUPS).filter((row) => row.Class === 'Vet 30+');
  expect(vets.map((row) => row.No)).toEqual(['905', '07', '23', '118']);
});

test('one typed pick moves a rider up or down, and presence survives it', async () => {
  const { folder, bridge, phone } = await trackside(track);
  const [a, b, c, d, e] = folder.gate(1);
  const { moto, entry } = await phone.look();
  const pickId = `${moto(1).id}.${entry(d, '250 B').id}`;
  await phone.write('markPresence', pickId, { presence: 'present' });
  async function type(No, Pick) {
    folder.save(
      LINEUPS,
      folder
        .rows(LINEUPS)
        .map((row) => (row.Race === '1' && row.No === No ? { ...row, Pick } : row)),
    );
    await bridge.turn();
    return phone.gate(1);
  }
  expect(await type(d, 1)).toEqual([d, a, b, c, e]);
  expect(await type(a, 4)).toEqual([d, b, c, a, e]);
  expect((await phone.look()).day.picks.get(pickId).presence).toBe('present');
});

test('a spreadsheet may sort the rows and drop leading zeros, and a fraction moves a race', async () => {
  const { folder, bridge, phone } = await trackside(track);
  const vets = folder.gate(2);
  const rows = folder
    .rows(LINEUPS)
    .map((row) => ({ ...row, No: Number(row.No), Race: row.Race.replace('2', '0.5') }));
  folder.save(
    LINEUPS,
    rows.sort((a, b) => a.Rider.localeCompare(b.Rider)),
  );
  await bridge.turn();
  expect((await programOn(phone)).slice(0, 2)).toEqual(['1 Vet 30+ Moto 1', '2 250 B Moto 1']);
  expect(await phone.gate(1)).toEqual(vets);
  expect(bridge.problems()).toEqual([]);
});

test('a copy opened before a transfer, a late entry and a result undoes none of them', async () => {
  const { folder, bridge, phone } = await trackside(track);
  const oldCopy = folder.rows(LINEUPS);
  await phone.transfer('41', 'Vet 30+');
  folder.save(LIST, `${SUNDAY}99,250 B,Lou,Moss,,,,\n`);
  await bridge.turn();
  const finish = folder.gate(1).reverse();
  await phone.submit(1, finish);
  await bridge.decide();

  const vets = folder.gate(2).slice(0, 4).reverse();
  folder.reorder(2, vets, oldCopy);
  await bridge.turn();
  expect(await phone.gate(2)).toEqual([...vets, '41']);
  expect(await phone.gate(3)).toEqual(finish);
  expect(folder.gate(3)).toEqual(finish);
});

test('a corrected result reorders moto 2 again, until the operator has ordered it', async () => {
  const { folder, bridge, phone } = await trackside(track);
  for (const finish of [BY_PLATE, BY_PLATE.toReversed()]) {
    await phone.submit(1, finish);
    await bridge.decide();
    expect(await phone.gate(3)).toEqual(finish);
  }
  folder.reorder(3, ['41', '7', '68', '23', '52']);
  await phone.submit(1, BY_PLATE);
  await bridge.decide();
  expect(await phone.gate(3)).toEqual(['41', '7', '68', '23', '52']);
  expect(folder.rows('out/results/race-01-250-b-moto-1.csv').map(({ No }) => No)).toEqual(BY_PLATE);
});

test('a rider who transfers away and back is last in the file, as on the phones', async () => {
  const { folder, bridge, phone } = await trackside(track);
  const rider = folder.gate(1).find((plate) => plate !== '23');
  await phone.transfer(rider, 'Vet 30+');
  await phone.transfer(rider, '250 B');
  await bridge.turn();
  expect(folder.gate(1).at(-1)).toBe(rider);
  expect(await phone.gate(1)).toEqual(folder.gate(1));
});

test('a deleted row takes a rider out of that one moto', async () => {
  const { folder, bridge, phone } = await trackside(track);
  folder.save(
    LINEUPS,
    folder.rows(LINEUPS).filter(({ Race, No }) => Race !== '3' || No !== '41'),
  );
  await bridge.turn();
  expect(await phone.gate(1)).toContain('41');
  expect(await phone.gate(3)).not.toContain('41');
});

test('a half-written file removes no pick and no moto without a yes', async () => {
  const { folder, bridge, phone } = await trackside(track);
  const whole = folder.text(LINEUPS);
  const revision = await phone.getRevision();
  const lastRow = whole.trimEnd().lastIndexOf('\r');
  for (let length = 0; length < lastRow; length += 3) {
    folder.save(LINEUPS, whole.slice(0, length), new Date(0));
    await bridge.turn();
    expect(await phone.getRevision(), `cut at ${length}`).toBe(revision);
  }

  folder.save(LINEUPS, whole.slice(0, whole.indexOf('3,250 B,Moto 2')));
  await bridge.turn();
  expect(bridge.status().questions[0].text).toBe(
    'Remove the 9 gate picks that lineups.csv no longer has?',
  );
  await bridge.answer('yes');
  expect(await programOn(phone)).toEqual(['1 250 B Moto 1', '2 Vet 30+ Moto 1']);
}, 120_000);

test("a row that can't be placed is named, and the file is the operator's until they say otherwise", async () => {
  const { folder, bridge, phone } = await trackside(track);
  const whole = folder.text(LINEUPS);
  folder.save(
    LINEUPS,
    folder
      .rows(LINEUPS)
      .map((row, index) => (index === 1 ? { ...row, No: '999', Rider: 'No Body' } : row)),
  );
  await bridge.turn();
  expect(bridge.problems()).toEqual([
    'lineups.csv, row 3: "999 No Body" is not entered in 250 B, and gets no pick there.',
  ]);
  expect(folder.gate(1)).toContain('999');
  expect(await phone.gate(1)).toHaveLength(5);

  await bridge.answer('rewrite');
  expect(folder.text(LINEUPS)).toBe(whole);
});

test('deleting the file draws again before racing, and only writes it again after', async () => {
  const { folder, bridge, phone } = await trackside(track);
  folder.edit('event.json', '"gateSize": 40', '"gateSize": 4');
  folder.remove(LINEUPS);
  await bridge.turn();
  expect(await programOn(phone)).toHaveLength(6);

  const reversed = folder.gate(3).reverse();
  folder.reorder(3, reversed);
  bridge.tower.callRace(2);
  await bridge.turn();
  folder.remove(LINEUPS);
  await bridge.turn();
  expect(folder.gate(3)).toEqual(reversed);
});

test('statuses follow the race that is called, forward and back, to the end of the day', async () => {
  const { bridge, phone } = await trackside(track);
  async function after(...calls) {
    calls.forEach((call) => call());
    await bridge.turn();
    const { day } = await phone.look();
    return [
      day.motos.get(day.event.currentMotoId)?.order,
      ...raceOrder(day).map(({ status }) => status),
    ];
  }
  const { callNextRace, callRace, dropGate } = bridge.tower;
  expect(await after(callNextRace)).toEqual([1, 'onGate', 'staging', 'scheduled', 'scheduled']);
  expect(await after(dropGate)).toEqual([1, 'racing', 'staging', 'scheduled', 'scheduled']);
  expect(await after(() => callRace(4))).toEqual([4, 'finished', 'finished', 'finished', 'onGate']);
  expect(await after(() => callRace(2))).toEqual([2, 'finished', 'onGate', 'staging', 'scheduled']);
  expect(await after(callNextRace, callNextRace, callNextRace)).toEqual([
    undefined,
    ...Array(4).fill('finished'),
  ]);
  expect(() => callRace(5)).toThrow('There is no race 5.');
});

test.each(['9.00', '9,0', '9E+00', '９'])('the pick %s is parsed as 9', async (Pick) => {
  const { folder, bridge, phone } = await trackside(track);
  const rows = folder.rows(LINEUPS);
  folder.save(LINEUPS, rows.with(0, { ...rows[0], Pick }));
  await bridge.turn();
  expect((await phone.gate(1)).at(-1)).toBe(rows[0].No);
});

test('a row without a class is reported', async () => {
  const { folder, bridge } = await trackside(track);
  folder.save(LINEUPS, `${folder.text(LINEUPS)}Lunch break\r\n`);
  await bridge.turn();
  expect(bridge.problems()).toEqual(['lineups.csv, row 20: This row names no class.']);
});
