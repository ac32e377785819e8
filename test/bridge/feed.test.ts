import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { feedAddress } from '../../bridge/feed/followFeed';
import { scoreboard } from '../../bridge/feed/scoreboard';
import { feedLine } from '../../bridge/terminal/wording';
import { startBridge } from './support/commandLine';
import { eventFolder } from './support/eventFolder';
import { AWAY, competitor, crossing, feedText, LONG_AWAY, replay, run } from './support/feed';
import { promoterPhone } from './support/promoterPhone';
import { eventually, sharedTrack } from './support/trackside';

const track = sharedTrack();
const FIRST_RUN = [run(1), competitor('7', 111)];

test.each([
  ['a crossing', [...FIRST_RUN, competitor('8', 222), crossing('7')], ['111']],
  ['a crossing heard long before its competitor', [crossing('7'), ...FIRST_RUN], ['111']],
  [
    'a refresh',
    [...FIRST_RUN, crossing('7'), ...FIRST_RUN, run(1), '$I,"10:03:08","27 Jan 09"', crossing('7')],
    ['111', '111'],
  ],
  ['a non-starter', [...FIRST_RUN, '$G,1,"7",,"00:59:59.999"', '$H,1,"7",0,"00:00:00.000"'], []],
  [
    'a registration used again',
    [...FIRST_RUN, run(2), crossing('7'), competitor('7', 222)],
    ['222'],
  ],
  ['a crossing whose run has ended', [run(1), crossing('7'), run(95), competitor('7', 222)], []],
  [
    'competitors sent between runs',
    [...FIRST_RUN, run(95), competitor('8', 222), run(2), crossing('7'), crossing('8')],
    ['222'],
  ],
  ['a short break in one run', [...FIRST_RUN, AWAY, crossing('7')], ['111']],
  ['a long break in one run', [...FIRST_RUN, LONG_AWAY, crossing('7'), run(1)], ['111']],
  [
    'a long break into another run',
    [...FIRST_RUN, LONG_AWAY, crossing('7'), run(2), competitor('7', 222)],
    ['222'],
  ],
  [
    'a short break into another run',
    [
      ...FIRST_RUN,
      crossing('7', '00:12:00.000'),
      AWAY,
      crossing('7'),
      run(2),
      competitor('7', 222),
    ],
    ['111', '222'],
  ],
])('%s', (_what, lines, transponders) => {
  expect(
    replay(lines.map((line) => (typeof line === 'string' ? feedText([line]) : line))).seen,
  ).toEqual(transponders);
});

test('a transponder or a line past its limit is reported and left out, never cut short', () => {
  const riders = ['12345678', 'PL-44599', '', '0012345'].flatMap((id, index) => [
    competitor(index, id),
    crossing(index),
  ]);
  const { seen, warnings } = replay([
    '$A,"3","3",999,',
    'x'.repeat(5000),
    feedText(['', crossing(3), ...riders]),
  ]);
  expect(seen).toEqual(['0012345', '0012345']);
  expect(warnings).toEqual([
    'A line is longer than the limit of 4096 characters, and is left out.',
    'Transponder "12345678" is left out. Transponder ID can have at most 7 digits.',
    'Transponder "PL-44599" is left out. Transponder ID can hold digits only.',
  ]);
});

test('the status says "no run" only after the feed has reported that', () => {
  const board = scoreboard(() => {});
  const getStatusLine = () => feedLine({ connected: true, ...board.showing() });
  expect(getStatusLine()).toBe('Connected');
  board.take(['$B', '95', 'Practice'], Date.now());
  expect(getStatusLine()).toBe('Connected · no run');
});

test('the feed is given as a host and a port, 50000 by default', () => {
  expect(['timing-pc', '10.0.0.5:5001', '[::1]:5001'].map(feedAddress)).toEqual([
    { host: 'timing-pc', port: 50_000 },
    { host: '10.0.0.5', port: 5001 },
    { host: '::1', port: 5001 },
  ]);
  for (const typed of ['', '50000', 'pc:port', 'pc:70000', 'http://pc:1'])
    expect(() => feedAddress(typed)).toThrow('HOST:PORT');
});

test('run turns crossings into sightings, shows the run and flag, and reconnects by itself', async () => {
  const connections = [];
  const decoder = createServer((socket) => connections.push(socket.on('error', () => {})));
  await once(decoder.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void decoder.close());
  const link = { server: track.origin, key: await track.newDesktopKey() };
  const bridge = startBridge(
    ['run', eventFolder().path, '--rmonitor', `127.0.0.1:${decoder.address().port}`],
    link,
  );
  await eventually(bridge.printed).toContain("Promoter's code");
  const phone = await promoterPhone(track, /Promoter's code: +(\w{6})/.exec(bridge.printed())[1]);
  const sighted = async () => [...(await phone.look()).day.sightings.keys()].sort();

  await eventually(() => connections).toHaveLength(1);
  const green = '$F,9999,"00:00:00","10:00:00","00:00:05","Green "';
  connections[0].write(feedText([...FIRST_RUN, green, crossing('7')]), 'latin1');
  await eventually(sighted).toEqual(['111']);
  await eventually(bridge.printed).toContain('Timing feed: Connected · Practice 1 · Green flag');

  connections[0].resetAndDestroy();
  await eventually(() => connections).toHaveLength(2);
  connections[1].write(feedText([run(2), competitor('7', 222), crossing('7')]));
  await eventually(sighted).toEqual(['111', '222']);
});
