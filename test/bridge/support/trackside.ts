/** A real server for a test file, and the real bridge on it, turned one step at a time. */

import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { problemLine } from '../../../bridge/sheets/problems';
import { openTower } from '../../../bridge/tower/openTower';
import { openTrack } from '../../support/track';
import { eventFolder } from './eventFolder';
import { promoterPhone } from './promoterPhone';

export const eventually = (look) => expect.poll(look, { timeout: 30_000, interval: 50 });

export function sharedTrack() {
  const track = {};
  beforeAll(async () => void Object.assign(track, await openTrack()));
  afterAll(() => track.close());
  return track;
}

/** The network between the bridge and the server, which a test can pull out. */
export async function cableTo(origin) {
  const sockets = new Set();
  let plugged = true;
  const relay = createServer((caller) => {
    if (!plugged) return caller.destroy();
    const onward = connect(new URL(origin).port, '127.0.0.1');
    for (const socket of [caller, onward]) sockets.add(socket.on('error', () => {}));
    caller.pipe(onward).pipe(caller);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  function pull() {
    plugged = false;
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(() => {
    pull();
    relay.close();
  });
  return { origin: `http://127.0.0.1:${relay.address().port}`, pull, plug: () => (plugged = true) };
}

export async function trackside(track, files, answers) {
  const folder = eventFolder(files);
  const cable = await cableTo(track.origin);
  const link = { server: cable.origin, key: await track.newDesktopKey() };
  const told = [];
  const open = (options) =>
    openTower({ link, folder: folder.path, tell: (line) => told.push(line), ...options });

  const bridge = {
    told,
    tower: await open({ answers }),
    status: () => bridge.tower.status(),
    problems: () => bridge.status().problems.map(problemLine),
    async turn() {
      await bridge.tower.turn();
      if (bridge.status().trouble) throw bridge.status().trouble;
    },
    async answer(word) {
      bridge
        .status()
        .questions.flatMap(({ choices }) => choices)
        .find((choice) => choice.word === word)
        .choose();
      await bridge.turn();
    },
    async decide(decision = { status: 'accepted' }) {
      await bridge.turn();
      bridge.status().results[0].decide(decision);
      await bridge.turn();
    },
    /** Forgets all that is not in the folder, as a killed process does. */
    async restart(options) {
      bridge.tower.close();
      bridge.tower = await open(options);
    },
  };
  onTestFinished(() => bridge.tower.close());
  await bridge.turn();
  const phone = await promoterPhone(track, (await bridge.tower.issueCodes()).promoterCode);
  return { folder, bridge, phone, cable };
}
