import { expect, test } from 'vitest';
import { runBridge, startBridge } from './support/commandLine';
import { eventFolder, LIST, SUNDAY } from './support/eventFolder';
import { promoterPhone } from './support/promoterPhone';
import { eventually, sharedTrack } from './support/trackside';

const track = sharedTrack();

async function publishedSunday() {
  const folder = eventFolder();
  const link = { server: track.origin, key: await track.newDesktopKey() };
  const { eventId, promoterCode } = JSON.parse(
    (await runBridge(['publish', folder.path, '--json'], link)).stdout,
  );
  const changeIds = async (applied) => {
    const sql =
      'select id from change_log where event_id = $1 and applied_by_desktop = $2 order by sequence';
    return (await track.sql(sql, [eventId, applied])).map(({ id }) => id);
  };
  const run = () => startBridge(['run', folder.path], link);
  return { folder, run, changeIds, phone: await promoterPhone(track, promoterCode) };
}

test('a day runs through the real bridge, server and database', async () => {
  const { folder, run, phone, changeIds } = await publishedSunday();
  const bridge = run();
  await eventually(bridge.printed).toContain('Join code');

  await phone.checkIn('41');
  await phone.edit('7', { hometown: 'Red Wing' });
  await phone.transfer('41', 'Vet 30+');
  await eventually(() => folder.gate(2).at(-1)).toBe('41');
  await eventually(bridge.printed).toContain(
    '#7 José Muñoz · Hometown: Elko → Red Wing · Dana Whitaker',
  );

  folder.save(LIST, SUNDAY);
  folder.save('entries/late.csv', 'Plate;Rider;Class\n99;Moss, Lou;250 B\n');
  await eventually(async () => (await phone.gate(1)).at(-1)).toBe('99');
  const { entry, gate, riding } = await phone.look();
  expect(gate(3).at(-1)).toBe('99');
  expect(entry('41')).toMatchObject({ checkedIn: true, className: 'Vet 30+' });
  expect(entry('7').hometown).toBe('Red Wing');
  expect(riding).toHaveLength(10);

  await eventually(() => folder.gate(1)).toContain('99');
  folder.reorder(1, ['99', '68', '52', '23', '7']);
  await eventually(() => phone.gate(1)).toEqual(['99', '68', '52', '23', '7']);

  bridge.type('next');
  await eventually(async () => (await phone.look()).moto(1).status).toBe('onGate');

  const results = async () => [...(await phone.look()).day.results.values()];
  await phone.submit(1, ['7', '23', '52', '68', '99']);
  await eventually(bridge.printed).toContain('Result to review: Race 1: 250 B, Moto 1');
  bridge.type('reject 1 23 cut the track');
  await eventually(results).toMatchObject([{ status: 'rejected', reason: '23 cut the track' }]);

  await phone.submit(1, ['52', '7', '99'], { 23: 'dns', 68: 'dnf' });
  await eventually(() => bridge.printed().match(/Result to review/g)).toHaveLength(2);
  bridge.type('accept 1');
  await eventually(() => phone.gate(3)).toEqual(['52', '7', '99', '68', '23']);
  expect((await results()).map(({ status }) => status).sort()).toEqual(['accepted', 'rejected']);

  expect((await bridge.kill('SIGTERM')).code).toBe(0);
  expect(folder.gate(3)).toEqual(['52', '7', '99', '68', '23']);
  expect(
    folder.rows('out/results/race-01-250-b-moto-1.csv').map(({ Pos, No }) => `${Pos} ${No}`),
  ).toEqual(['1 52', '2 7', '3 99', 'DNF 68', 'DNS 23']);
  expect(
    folder.rows('out/check-in.csv').filter((row) => row['Checked in'] === 'yes'),
  ).toMatchObject([{ No: '41', Class: 'Vet 30+' }]);
  expect(await changeIds(false)).toEqual([]);
  expect(folder.rows('out/changes.csv').map((row) => row['Change ID'])).toEqual(
    await changeIds(true),
  );
});

test('killed again and again in mid-work, the bridge loses and doubles nothing', async () => {
  const { folder, run, phone, changeIds } = await publishedSunday();
  const moments = ['Published', 'Notes:', 'Server:', 'Join code'];
  for (const [round, moment] of moments.entries()) {
    folder.save(LIST, `${folder.text(LIST)}${300 + round},250 B,Late,Rider ${round},,,,\n`);
    await phone.edit('7', { notes: `Round ${round}` });
    await phone.transfer('41', round % 2 ? '250 B' : 'Vet 30+');
    const bridge = run();
    await expect.poll(bridge.printed, { timeout: 30_000, interval: 1 }).toContain(moment);
    await bridge.kill();
  }

  await eventually(run().printed).toContain('Join code');
  expect(await changeIds(false)).toEqual([]);
  expect(folder.rows('out/changes.csv').map((row) => row['Change ID'])).toEqual(
    await changeIds(true),
  );
  expect((await phone.look()).riding).toHaveLength(13);
  expect(folder.gate(1).slice(4)).toEqual(['300', '301', '302', '41', '303']);
  expect(await phone.gate(1)).toEqual(folder.gate(1));
}, 120_000);
