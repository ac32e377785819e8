/** The day with no terminal: plain lines out, and orders typed one to a line on standard input. */

import { createInterface } from 'node:readline';
import type { Operated } from './keys';
import type { Screen } from './liveScreen';
import { print } from './print';
import { troubleLine } from './wording';

const USAGE =
  'The orders are: next, drop, go RACE, show RACE, accept RACE, reject RACE REASON, codes, quit.';

/** The oldest, where two scorers have sent one. */
function resultOf(tower: Operated, race: number) {
  const result = tower.status().results.find((waiting) => waiting.race === race);
  if (!result) throw new Error(`No result of race ${race} is waiting.`);
  return result;
}

const ORDERS = new Map<string, (tower: Operated) => unknown>([
  ['next', (tower) => tower.callNextRace()],
  ['drop', (tower) => tower.dropGate()],
  ['codes', (tower) => tower.tellCodes()],
  ['quit', (tower) => tower.quit()],
]);

const RACE_ORDERS = new Map<string, (tower: Operated, race: number, reason: string) => unknown>([
  ['go', (tower, race) => tower.callRace(race)],
  ['show', (tower, race) => resultOf(tower, race).rows.forEach((row) => tower.tell(row.join(' ')))],
  ['accept', (tower, race) => resultOf(tower, race).decide({ status: 'accepted' })],
  ['reject', (tower, race, reason) => resultOf(tower, race).decide({ status: 'rejected', reason })],
]);

function obey(tower: Operated, line: string): unknown {
  const [typed = '', race = '', ...reason] = line.trim().split(/\s+/);
  const word = typed.toLowerCase();
  const answer = tower
    .status()
    .questions.flatMap(({ choices }) => choices)
    .find((choice) => choice.word === word);
  const order = answer?.choose ?? ORDERS.get(word);
  if (order) return order(tower);
  const raceOrder = RACE_ORDERS.get(word);
  if (raceOrder && /^\d+$/.test(race)) return raceOrder(tower, Number(race), reason.join(' '));
  return word && tower.tell(USAGE);
}

export function plainScreen(): Screen {
  return {
    write: (line) => print([line]),
    attend(tower) {
      // A job in the background is stopped by the system if it reads the terminal.
      if (process.stdin.isTTY) return;
      createInterface(process.stdin).on('line', async (line) => {
        try {
          await obey(tower, line);
        } catch (error) {
          tower.tell(troubleLine(error as Error));
        }
        tower.wake();
      });
    },
  };
}
