import { expect, test } from 'vitest';
import { runBridge, startBridge } from './support/commandLine';
import { eventFolder, LIST, SUNDAY, without } from './support/eventFolder';
import { promoterPhone } from './support/promoterPhone';
import { cableTo, eventually, sharedTrack } from './support/trackside';

const track = sharedTrack();
const newLink = async () => ({ server: track.origin, key: await track.newDesktopKey() });

async function publish(folder, link, ...flags) {
  const { stdout, ...ended } = await runBridge(['publish', folder.path, '--json', ...flags], link);
  return { ...ended, ...JSON.parse(stdout || '{}') };
}

test('a folder of bare lists publishes with no terminal, and publishing again changes nothing', async () => {
  const sheet = (rider) => `POS.,#,RIDER,HOMETOWN\n1,${rider},"Elko, MN"\n`;
  const folder = eventFolder({
    'entries/250.csv': sheet('1,Jo Smith'),
    'entries/450.csv': sheet('1,Ada Berg'),
  });
  const link = await newLink();
  const first = await publish(folder, link);
  expect(first.stderr).toContain('Columns not used: POS.');
  const phone = await promoterPhone(track, first.promoterCode);
  await phone.checkIn('1', '450');
  const revision = () => track.sql('select revision from events where id = $1', [first.eventId]);
  const before = [await revision(), folder.text('lineups.csv')];

  expect(await publish(folder, link)).toMatchObject({
    code: 0,
    eventId: first.eventId,
    joinCode: first.joinCode,
  });
  expect([await revision(), folder.text('lineups.csv')]).toEqual(before);
  const { day, entry } = await phone.look();
  expect([...day.classes.values()].map((each) => each.gateCapacity)).toEqual([40, 40]);
  expect(day.motos.size).toBe(4);
  expect(entry('1', '450')).toMatchObject({ lastName: 'Berg', checkedIn: true });
  expect(
    await track.sql('select applied_by_desktop as applied from change_log where event_id = $1', [
      first.eventId,
    ]),
  ).toEqual([{ applied: false }]);
});

test('flags stand in for the questions and are remembered, and a .env file names the server', async () => {
  const { server, key } = await newLink();
  const folder = eventFolder({
    [LIST]:
      'No,Class,FirstName,LastName,Additional1,Additional2\n23,Open,Jo,Smith,Elko,03/04/2031\n',
    '.env': `GATEHAND_URL=${server}\nGATEHAND_DESKTOP_KEY=${key}\n`,
  });
  const flags = [
    '--name',
    'Fall Classic',
    '--date',
    '14 Sep 2030',
    '--track',
    'Elko MX',
    '--gate-size',
    '20',
  ];
  const habits = [
    '--column',
    'Additional1=hometown',
    '--column',
    'additional 2=memberExpiry',
    '--dates',
    'day-first',
  ];
  await publish(folder, { server, key }, ...flags, ...habits);

  const { stdout } = await runBridge(['publish', '.'], {}, folder.path);
  const phone = await promoterPhone(track, /Promoter's code: +(\w{6})/.exec(stdout)[1]);
  const { day, entry } = await phone.look();
  expect(day.event).toMatchObject({ name: 'Fall Classic', date: '2030-09-14', track: 'Elko MX' });
  expect([...day.classes.values()]).toMatchObject([{ gateCapacity: 20 }]);
  expect(entry('23')).toMatchObject({ hometown: 'Elko', memberExpiry: '2031-04-03' });
});

test('publish withdraws a checked-in rider only with --yes', async () => {
  const [folder, link] = [eventFolder(), await newLink()];
  const phone = await promoterPhone(track, (await publish(folder, link)).promoterCode);
  await phone.checkIn('41');
  folder.save(LIST, without(SUNDAY, 'Okafor'));

  expect((await publish(folder, link)).stderr).toContain('#41 Sam Okafor, 250 B (checked in)');
  expect(await phone.entry('41')).toBeDefined();
  await publish(folder, link, '--yes');
  expect(await phone.entry('41')).toBeUndefined();
});

test('run waits for a server that is away, and keeps the folder to itself', async () => {
  const cable = await cableTo(track.origin);
  const [folder, link] = [eventFolder(), { ...(await newLink()), server: cable.origin }];
  cable.pull();
  const bridge = startBridge(['run', folder.path], link);
  await eventually(bridge.printed).toContain('No Gatehand server answers');
  cable.plug();
  await eventually(bridge.printed).toContain('Join code');

  expect(await runBridge(['run', folder.path], link)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already running'),
  });
  expect(bridge.printed()).toContain((await publish(folder, link)).joinCode);
});

test.each([
  [
    'a workbook',
    { 'entries/Sunday.xlsx': 'PK' },
    [],
    {},
    'entries/Sunday.xlsx: This is a workbook. Open it in your spreadsheet and save it as CSV.',
  ],
  ['no list', {}, [], {}, 'There is no entry list yet.'],
  [
    'a date that could be two',
    undefined,
    ['--date', '03/04/2031'],
    {},
    'Write its month in words.',
  ],
  ['a wrong key', undefined, [], { key: 'wrong' }, 'Check GATEHAND_DESKTOP_KEY.'],
  [
    'a damaged ledger',
    { [LIST]: SUNDAY, 'memory/ledger.json': '{"form' },
    [],
    {},
    'ledger.json, which is left as it is.',
  ],
  [
    'a newer format',
    { [LIST]: SUNDAY, 'event.json': '{"format":2}' },
    [],
    {},
    'A newer Gatehand wrote it.',
  ],
])('publish refuses %s', async (_what, files, flags, link, message) => {
  const outcome = await publish(eventFolder(files), { ...(await newLink()), ...link }, ...flags);
  expect(outcome).toEqual({ code: 1, stderr: expect.stringContaining(message) });
});

test('read gives the entries and problems of one list, with no server', async () => {
  const folder = eventFolder({ 'Open A.csv': '#,Rider,Transponder\n23,Jo Smith,PL-44599\n' });
  const { code, stdout } = await runBridge(['read', folder.at('Open A.csv'), '--json']);
  expect(code).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    entries: [
      { number: '23', firstName: 'Jo', lastName: 'Smith', transponderId: '', className: 'Open A' },
    ],
    problems: [{ file: 'Open A.csv', row: 2, message: expect.stringContaining('digits only') }],
  });
});

test('formulas and terminal escapes stay text in every file and in all that is printed', async () => {
  const escapes = '\x1b]0;owned\x07\x1b[2J\x9b31m\u202e';
  const folder = eventFolder({
    [`entries/${escapes}.csv`]: `No,Class,First Name,Last Name,Transponder\n=1+1,@../../SUM(A1),"=cmd|'/c calc'!A1",-2${escapes},${escapes}\n`,
  });
  const bridge = startBridge(['run', folder.path, '--name', `Cup${escapes}`], await newLink());
  await eventually(bridge.printed).toContain("Promoter's code");
  const phone = await promoterPhone(track, /Promoter's code: +(\w{6})/.exec(bridge.printed())[1]);
  await phone.edit('=1+1', { notes: `+SUM(1)\n=2${escapes}`, hometown: '\x07=HYPERLINK("x")' });
  await phone.submit(1, ['=1+1']);
  await eventually(bridge.printed).toContain('Result to review');
  bridge.type('show 1');
  bridge.type('accept 1');
  const result = 'out/results/race-01-sum-a1-moto-1.csv';
  await eventually(() => folder.has(result)).toBe(true);

  const controls = /[^\P{Cc}\r\n]|\p{Bidi_Control}/u;
  for (const file of [
    'lineups.csv',
    'out/changes.csv',
    'out/competitors.csv',
    'out/check-in.csv',
    result,
  ]) {
    const cells = folder.rows(file).flatMap(Object.values);
    expect(cells).toContain("'=1+1");
    expect(cells.filter((cell) => /^\s*[-=+@]|\n/.test(cell) || controls.test(cell))).toEqual([]);
  }
  const read = await runBridge(['read', folder.at(`entries/${escapes}.csv`)]);
  expect(read.stdout).toContain('1 entry, 1 problem.');
  expect(bridge.printed() + read.stdout).not.toMatch(controls);
});
