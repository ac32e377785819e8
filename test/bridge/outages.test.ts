import { appendFileSync, mkdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { LIST, SUNDAY } from './support/eventFolder';
import { promoterPhone } from './support/promoterPhone';
import { sharedTrack, trackside } from './support/trackside';

const track = sharedTrack();
const CHANGES = 'out/changes.csv';
const FINISH = ['68', '52', '41', '23', '7'];

const ofEvent = (bridge, sql) => track.sql(sql, [bridge.status().published.eventId]);
const unapplied = (bridge) =>
  ofEvent(bridge, 'select id from change_log where event_id = $1 and not applied_by_desktop');

test('all that was done with the server away reaches it after a restart', async () => {
  const { folder, bridge, phone, cable } = await trackside(track);
  await phone.submit(1, FINISH);
  await bridge.turn();

  cable.pull();
  bridge.status().results[0].decide({ status: 'accepted' });
  bridge.tower.callRace(2);
  bridge.tower.sight([{ transponderId: '2000007', seenAt: new Date().toISOString() }]);
  folder.save(LIST, `${SUNDAY}99,250 B,Lou,Moss,,,,\n`);
  await expect(bridge.turn()).rejects.toThrow('No Gatehand server answers');
  expect(folder.gate(3).at(-1)).toBe('99');
  await bridge.restart();
  cable.plug();
  await bridge.turn();

  const { day, moto, gate } = await phone.look();
  expect([...day.results.values()]).toMatchObject([{ status: 'accepted' }]);
  expect(day.event.currentMotoId).toBe(moto(2).id);
  expect([...day.sightings.keys()]).toEqual(['2000007']);
  expect(gate(1)).not.toContain('99');
  expect(gate(3)).toEqual([...FINISH, '99']);
});

test("a change is printed once, and marked applied only when a file that couldn't be written has it", async () => {
  const { folder, bridge, phone } = await trackside(track);
  folder.remove('out/check-in.csv');
  for (const file of [CHANGES, 'out/check-in.csv']) mkdirSync(folder.at(file));
  await phone.checkIn('41');
  await bridge.turn();
  await bridge.turn();
  expect(bridge.status().unwritten).toHaveLength(2);
  expect(await unapplied(bridge)).toHaveLength(1);

  for (const file of [CHANGES, 'out/check-in.csv']) folder.remove(file);
  await bridge.turn();
  expect(bridge.status().unwritten).toEqual([]);
  expect(await unapplied(bridge)).toEqual([]);
  expect(folder.rows(CHANGES)).toMatchObject([
    { No: '41', Changed: 'Checked in', From: 'no', To: 'yes', By: 'Dana Whitaker' },
  ]);
  expect(folder.rows('out/check-in.csv').find(({ No }) => No === '41')['Checked in']).toBe('yes');
  expect(bridge.told.filter((line) => line.includes('Checked in'))).toHaveLength(1);
});

test('a crash in the middle of a row, before the changes were marked applied, doubles none', async () => {
  const { folder, bridge, phone } = await trackside(track);
  for (const plate of ['41', '52']) await phone.checkIn(plate);
  await bridge.turn();
  const whole = folder.text(CHANGES);

  folder.remove(CHANGES);
  appendFileSync(folder.at(CHANGES), whole.slice(0, -10));
  await ofEvent(bridge, 'update change_log set applied_by_desktop = false where event_id = $1');
  await bridge.restart();
  await bridge.turn();
  expect(folder.text(CHANGES)).toBe(whole);
  expect(await unapplied(bridge)).toEqual([]);
});

test('a server that has lost the event is given it again, transfers included', async () => {
  const { folder, bridge, phone } = await trackside(track);
  await phone.transfer('41', 'Vet 30+');
  await bridge.turn();
  await ofEvent(bridge, 'delete from events where id = $1');
  await bridge.turn();

  const rejoined = await promoterPhone(track, (await bridge.tower.issueCodes()).promoterCode);
  expect(await rejoined.gate(2)).toEqual(folder.gate(2));
  expect(folder.gate(2)).toContain('41');
});

test("last week's folder is not taken for a new event", async () => {
  const { folder, bridge } = await trackside(track, undefined, { date: '2020-06-07' });
  bridge.tower.callNextRace();
  const answers = { date: '2020-06-14' };
  await expect(bridge.restart({ answers })).rejects.toThrow('A new event needs a new folder.');
  expect(folder.text('event.json')).toContain('2020-06-07');

  await bridge.restart({ answers, mayPostpone: true });
  await bridge.turn();
  await bridge.restart();
  expect(bridge.status().settings.date).toBe('2020-06-14');
});

test('a restored database gets every row again, even if its revision has caught up', async () => {
  const { folder, bridge, phone } = await trackside(track);
  await ofEvent(bridge, 'delete from picks where event_id = $1');
  await ofEvent(bridge, 'update events set edition = default where id = $1');
  await bridge.turn();
  expect(await phone.gate(1)).toEqual(folder.gate(1));
});

test('an accepted result orders moto 2 even if the server has lost the result', async () => {
  const { bridge, phone } = await trackside(track);
  await phone.submit(1, FINISH);
  await bridge.turn();
  await ofEvent(bridge, 'delete from results where event_id = $1');
  bridge.status().results[0].decide({ status: 'accepted' });
  await bridge.turn();
  expect(await phone.gate(3)).toEqual(FINISH);
  expect(bridge.told.at(-1)).toContain('Accepted Race 1');
});
