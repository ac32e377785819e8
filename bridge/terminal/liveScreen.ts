/** The day at a terminal: lines scroll up, the status stays below them, and single keys act. */

import { emitKeypressEvents, type Key as Keypress } from 'node:readline';
import logUpdate from 'log-update';
import { KEYS, type Operated } from './keys';
import { print } from './print';
import { statusPanel } from './statusPanel';
import { troubleLine } from './wording';

export interface Screen {
  write(line: string): void;
  /** Starts taking the operator's orders. */
  attend(tower: Operated): void;
}

const LISTED_KEYS = [...KEYS].flatMap(([key, { does }]): [string, string][] =>
  does ? [[key, does]] : [],
);

export function liveScreen(): Screen {
  let attended: Operated | undefined;
  /** While a key's questions have the screen, lines wait here. */
  let busy = false;
  const held: string[] = [];

  function draw(): void {
    if (busy) return;
    if (held.length > 0) {
      logUpdate.clear();
      print(held.splice(0));
    }
    if (attended) logUpdate(statusPanel(attended.status(), LISTED_KEYS));
  }

  const listen = () => process.stdin.setRawMode(true).resume();

  async function onKey(tower: Operated, { name = '', ctrl }: Keypress): Promise<void> {
    if (busy) return;
    if (ctrl && name === 'c') return tower.quit();
    const key = KEYS.get(name);
    if (!key || ctrl) return;
    busy = true;
    logUpdate.clear();
    try {
      await key.press(tower);
    } catch (error) {
      tower.tell(troubleLine(error as Error));
    }
    busy = false;
    listen();
    tower.wake();
    draw();
  }

  return {
    write(line) {
      // One drawing serves a whole batch of lines.
      if (held.push(line) === 1) queueMicrotask(draw);
    },
    attend(tower) {
      attended = tower;
      tower.afterEachTurn(draw);
      emitKeypressEvents(process.stdin);
      listen().on('keypress', (_typed, key: Keypress) => void onKey(tower, key));
      draw();
    },
  };
}
