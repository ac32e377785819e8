/** Turns a tower for the whole day: each second, and at once when a file is saved. */

import { EventEmitter } from 'node:events';
import { dirname, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { watch } from 'chokidar';
import { SECOND } from '../../domain/limits';
import { followFeed, type FeedAddress } from '../feed/followFeed';
import { FILES } from '../folder/layout';
import { openTower, type TowerOptions } from './openTower';

export type RunningTower = Awaited<ReturnType<typeof keepRunning>>;
export type RunningStatus = ReturnType<RunningTower['status']>;

/** Returns after the first turn, whether or not the server answered. */
export async function keepRunning(options: TowerOptions & { rmonitor?: FeedAddress }) {
  const { folder, rmonitor, tell } = options;
  const { turn, sight, close, status, ...controls } = await openTower(options);
  const turns = new EventEmitter();
  let rest = new AbortController();
  let stopping = false;
  const wake = () => rest.abort();

  const feed =
    rmonitor &&
    followFeed(rmonitor, {
      tell,
      sight(sightings) {
        try {
          sight(sightings);
        } catch (error) {
          tell(`Sightings will be sent, but could not be stored. ${(error as Error).message}`);
        }
      },
    });
  const ownFolders = [FILES.changes, FILES.ledger].map((file) => join(folder, dirname(file)));
  const watcher = watch(folder, { ignoreInitial: true, depth: 1, ignored: ownFolders })
    .on('all', wake)
    // Each turn looks at the files anyway, so a watch that fails only costs up to a second.
    .on('error', () => {});

  await turn();
  const running = (async () => {
    for (let last = false; !last;) {
      await pause(SECOND, undefined, { signal: rest.signal }).catch(() => {});
      rest = new AbortController();
      last = stopping;
      await turn();
      turns.emit('turn');
    }
  })();

  return {
    ...controls,
    status: () => ({ ...status(), feed: feed?.status() }),
    /** Brings the next turn forward, as after an operator's key. */
    wake,
    afterEachTurn: (listener: () => void) => void turns.on('turn', listener),
    /** Takes one more turn, so that the operator's last word is sent. */
    async stop(): Promise<void> {
      stopping = true;
      feed?.close();
      wake();
      await Promise.all([running, watcher.close()]);
      close();
    },
  };
}
