/** Stays connected to an RMonitor feed, and hands on the transponders that cross the line. */

import { connect, type Socket } from 'node:net';
import { clearTimeout, setTimeout } from 'node:timers';
import type { SeenTransponder } from '../../domain/desktop/api';
import { LIMITS, SECOND } from '../../domain/limits';
import { recordCutter } from './feedLines';
import { scoreboard } from './scoreboard';

export interface FeedAddress {
  host: string;
  port: number;
}

export interface FeedStatus extends FeedAddress {
  connected: boolean;
  run: string | undefined;
  flag: string;
}

interface Listeners {
  sight(sightings: SeenTransponder[]): void;
  tell(line: string): void;
}

const USUAL_PORT = 50_000;
/** A live feed speaks each second, so this long a silence is a pulled cable. */
const SILENCE = 15 * SECOND;

export function feedAddress(typed: string): FeedAddress {
  const url = URL.canParse(`tcp://${typed}`) ? new URL(`tcp://${typed}`) : undefined;
  if (!url?.hostname || url.host !== typed || url.port === '0' || /^\d+$/.test(typed)) {
    throw new Error(`Give the feed as HOST:PORT, such as 127.0.0.1:${USUAL_PORT}.`);
  }
  return { host: url.hostname.replace(/^\[|\]$/g, ''), port: Number(url.port || USUAL_PORT) };
}

export function followFeed(address: FeedAddress, { sight, tell }: Listeners) {
  const warned = new Set<string>();
  const board = scoreboard(warnOnce);
  let socket: Socket;
  let retry: NodeJS.Timeout | undefined;

  function warnOnce(message: string): void {
    if (warned.has(message) || warned.size >= LIMITS.racersPerEvent) return;
    warned.add(message);
    tell(`Timing feed: ${message}`);
  }

  function dial(): void {
    const recordsIn = recordCutter(warnOnce);
    socket = connect({ ...address, timeout: SILENCE })
      .setEncoding('utf8')
      .on('data', (chunk: string) => {
        const sightings = recordsIn(chunk).flatMap((record) => board.take(record, Date.now()));
        if (sightings.length > 0) sight(sightings);
      })
      .on('timeout', () => socket.destroy())
      .on('error', () => socket.destroy())
      .on('close', () => {
        board.loseFeed();
        retry = setTimeout(dial, SECOND);
      });
  }
  dial();

  return {
    status: (): FeedStatus => ({
      ...address,
      connected: socket.readyState === 'open',
      ...board.showing(),
    }),
    close(): void {
      clearTimeout(retry);
      socket.removeAllListeners('close').destroy();
    },
  };
}
