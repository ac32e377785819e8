/** What each key does while the live status shows. */

import { decisionRequest } from '../../domain/desktop/api';
import { dotted } from '../../domain/wording';
import { problemLine } from '../sheets/problems';
import type { WaitingResult } from '../tower/controls';
import type { RunningTower } from '../tower/keepRunning';
import { print } from './print';
import { askFor, choose, LATER, putQuestion, showDetails } from './prompts';
import { raceState } from './wording';

/** The running bridge as the operator has it, by keys or by typed orders. */
export interface Operated extends RunningTower {
  tell(line: string): void;
  tellCodes(): Promise<void>;
  quit(): Promise<void>;
}

export interface Key {
  /** Absent where the status names the key only when there is a use for it. */
  does?: string;
  press(tower: Operated): unknown;
}

async function goToRace(tower: Operated): Promise<void> {
  const { races, current, next } = tower.status();
  if (races.length === 0) return tower.tell('There are no races yet.');
  const choices = races.map((race) => ({
    ...race,
    label: dotted([race.name, raceState(race.status)]),
  }));
  const from = current ?? next;
  const chosen = await choose(
    'Which race is on the gate? Esc goes back.',
    choices,
    from && races.indexOf(from),
  );
  if (chosen) tower.callRace(chosen.number);
}

/** Returns false if the operator cancelled with Esc. */
async function reviewResult({ title, rows, corrects, decide }: WaitingResult): Promise<boolean> {
  showDetails(
    title,
    rows.map(
      ([place = '', number = '', name]) => `${place.padStart(3)} #${number.padEnd(4)} ${name}`,
    ),
  );
  async function reject(): Promise<void> {
    const reason = await askFor(
      'Why? The scorer will see this.',
      decisionRequest.options[1].shape.reason,
    );
    if (reason) decide({ status: 'rejected', reason });
  }
  const accept = corrects ? 'Accept, in place of the result accepted before' : 'Accept';
  const chosen = await choose('Is this result right?', [
    LATER,
    { label: accept, choose: () => decide({ status: 'accepted' }) },
    { label: 'Reject, with a reason', choose: reject },
  ]);
  await chosen?.choose();
  return chosen !== undefined;
}

/** Stops at the first item for which `prompt` returns false. */
async function promptForEach<Item>(
  tower: Operated,
  items: Item[],
  prompt: (item: Item) => Promise<boolean>,
  emptyMessage: string,
): Promise<void> {
  if (items.length === 0) tower.tell(emptyMessage);
  for (const item of items) {
    if (!(await prompt(item))) return;
    tower.wake();
  }
}

async function confirmQuit(tower: Operated): Promise<void> {
  const chosen = await choose('Stop the bridge? The phones carry on without it.', [
    { label: 'No, keep running', choose() {} },
    { label: 'Yes, stop', choose: tower.quit },
  ]);
  await chosen?.choose();
}

export const KEYS = new Map<string, Key>([
  ['n', { does: 'next race', press: (tower) => tower.callNextRace() }],
  ['d', { does: 'gate dropped', press: (tower) => tower.dropGate() }],
  ['g', { does: 'go to race', press: goToRace }],
  ['c', { does: 'codes', press: (tower) => tower.tellCodes() }],
  ['q', { does: 'quit', press: confirmQuit }],
  [
    'r',
    {
      press: (tower) =>
        promptForEach(tower, tower.status().results, reviewResult, 'No result is waiting.'),
    },
  ],
  [
    'a',
    {
      press: (tower) =>
        promptForEach(tower, tower.status().questions, putQuestion, 'No question is waiting.'),
    },
  ],
  ['l', { press: (tower) => print(tower.status().problems.map(problemLine)) }],
]);
