/** What makes a hand-scored result whole. */

import { LIMITS } from './limits';
import type { ResultRow } from './records';
import { Refusal } from './refusal';
import { counted } from './wording';

const FLAG_ORDER = { finished: 0, dnf: 1, dns: 2 };

export function inFinishingOrder(rows: readonly ResultRow[]): ResultRow[] {
  return [...rows].sort(
    (a, b) => FLAG_ORDER[a.flag] - FLAG_ORDER[b.flag] || (a.place ?? 0) - (b.place ?? 0),
  );
}

/** No line-up may grow longer than a result can be. */
export function requireScorable(riders: number): void {
  if (riders > LIMITS.picksPerMoto) {
    throw new Refusal('too_large', `A moto can have at most ${LIMITS.picksPerMoto} riders.`);
  }
}

/** The riders on the gate who are neither placed nor flagged. */
export function unscored(gate: readonly string[], rows: readonly ResultRow[]): string[] {
  const scored = new Set(rows.map((row) => row.entryId));
  return gate.filter((entryId) => !scored.has(entryId));
}

/** `gate` holds the entry ids of the moto's picks. */
export function requireWholeResult(gate: readonly string[], rows: readonly ResultRow[]): void {
  if (new Set(rows.map((row) => row.entryId)).size < rows.length) {
    throw new Refusal('incomplete', 'A rider appears more than once in this result.');
  }
  const misplaced = inFinishingOrder(rows).some(
    (row, index) => row.place !== (row.flag === 'finished' ? index + 1 : null),
  );
  if (misplaced) {
    throw new Refusal('incomplete', 'Places must run from 1 with no gaps. DNF and DNS take none.');
  }
  if (rows.some((row) => !gate.includes(row.entryId))) {
    throw new Refusal('incomplete', "This result has a rider who is not in the moto's line-up.");
  }
  const missing = unscored(gate, rows).length;
  if (missing > 0) {
    throw new Refusal(
      'incomplete',
      `${counted(missing, 'rider')} must still be placed or flagged.`,
    );
  }
}
