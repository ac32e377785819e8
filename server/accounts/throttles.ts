/** Counts attempts over a rolling window, in PostgreSQL so that every server process shares them. */

import { MINUTE } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import { counted } from '../../domain/wording';
import { one, type Transaction } from '../database/database';
import { hashOf } from '../secrets';

const WINDOW = 15 * MINUTE;

// Every phone at a track shares one address, so those limits are far looser.
export const THROTTLES = {
  codesToEmail: { most: 5, what: 'codes were sent to this address' },
  codesFromAddress: { most: 500, what: 'codes were asked for from this network' },
  wrongCodes: { most: 10, what: 'wrong codes were tried' },
  joinsByUser: { most: 10, what: 'wrong join codes were tried' },
  joinsFromAddress: { most: 300, what: 'wrong join codes were tried from this network' },
};

export interface Allowance {
  /** Counts one attempt, and gives its id. */
  spend(): Promise<string>;
}

/** Refuses past the limit. Holds the key until the transaction ends, so parallel tries queue. */
export async function allowance(
  tx: Transaction,
  throttle: keyof typeof THROTTLES,
  subject: string,
  now: Date,
): Promise<Allowance> {
  const key = hashOf(`${throttle} ${subject}`);
  tx.send('select pg_advisory_xact_lock($1)', [key.readBigInt64BE()]);
  const { used, freed } = await one(
    tx.query<{ used: number; freed: Date }>(
      `select count(*)::int as used, min(expires_at) as freed
       from attempts where key_hash = $1 and expires_at > $2`,
      [key, now],
    ),
  );
  const { most, what } = THROTTLES[throttle];
  if (used >= most) {
    const wait = counted(Math.ceil((freed.getTime() - now.getTime()) / MINUTE), 'minute');
    throw new Refusal('throttled', `Too many ${what}. Try again in ${wait}.`);
  }
  return {
    async spend() {
      const attempt = tx.query<{ id: string }>(
        'insert into attempts (key_hash, expires_at) values ($1, $2) returning id',
        [key, new Date(now.getTime() + WINDOW)],
      );
      return (await one(attempt)).id;
    },
  };
}

export async function refund(tx: Transaction, attemptIds: string[]): Promise<void> {
  await tx.query('delete from attempts where id = any ($1)', [attemptIds]);
}
