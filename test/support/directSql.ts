/** SQL under the restricted role, as a signed-in user or a desktop, with the API bypassed. */

import pg from 'pg';
import { hashOf } from '../../server/secrets';

/** Runs the statements in a transaction that is rolled back, and gives the last one's result. */
export async function tryAs(track, member, ...statements) {
  const client = new pg.Client({ connectionString: track.databaseUrl });
  await client.connect();
  try {
    await client.query('begin; set local role gatehand_race');
    if (member?.key) await client.query('select act_as_desktop($1)', [hashOf(member.key)]);
    if (member?.token)
      await client.query('select act_as_user($1, $2)', [hashOf(member.token), track.now()]);
    let result;
    for (const statement of statements) result = await client.query(statement);
    return result;
  } finally {
    await client.end();
  }
}

const REFUSALS = ['42501', 'GH000'];

/** Whether the last statement reached a row. Any error but a refusal is thrown on. */
export async function isAllowed(track, member, ...statements) {
  try {
    return (await tryAs(track, member, ...statements)).rowCount > 0;
  } catch (error) {
    if (REFUSALS.includes(error.code)) return false;
    throw error;
  }
}
