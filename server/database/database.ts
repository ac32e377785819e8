/** The connection pool. Every connection is restricted before its first use. */

import pg from 'pg';
import { SECOND } from '../../domain/limits';
import { explainFailure } from './failures';

export interface Queryable {
  query<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
}

export interface Transaction extends Queryable {
  /** Sends a statement without waiting for it. If it fails, so does the transaction. */
  send(sql: string, values?: unknown[]): void;
}

export interface Database extends Queryable {
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export const POOL_SIZE = 10;

const statementNames = new Map<string, string>();

/** Statements are named so that each connection plans them once. */
async function run<Row>(client: pg.Pool | pg.PoolClient, text: string, values?: unknown[]) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  const result = await client
    .query({ name: statementNames.get(text), text, values })
    .catch(explainFailure);
  return result.rows as Row[];
}

/** For statements that always give one row. */
export async function one<Row>(rows: Promise<Row[]>): Promise<Row> {
  const [row] = await rows;
  if (row === undefined) throw new Error('The statement gave no row');
  return row;
}

export function openPool(connectionString: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    // Statements go out without waiting for earlier answers, which saves most round trips.
    pipeline: true,
    connectionTimeoutMillis: 5 * SECOND,
    onConnect: (client) => {
      // A lost connection also fails the query in hand, which is where it gets reported.
      client.on('error', () => {});
      return client.query(`
        set role gatehand_race;
        set jit = off;
        set lock_timeout = '8s';
        set idle_in_transaction_session_timeout = '60s'`);
    },
  });
  return pool.on('error', () => {});
}

export function openDatabase(connectionString: string): Database {
  const pool = openPool(connectionString);

  async function transaction<Result>(work: (tx: Transaction) => Promise<Result>) {
    const client = await pool.connect().catch(explainFailure);
    // Statements behind a failed one fail too, so only the first failure says anything.
    let firstFailure: unknown;
    function query<Row>(sql: string, values?: unknown[]) {
      const rows = run<Row>(client, sql, values);
      rows.catch((failure: unknown) => (firstFailure ??= failure));
      return rows;
    }

    try {
      void query('begin');
      const result = await work({ query, send: query });
      await query('commit');
      if (firstFailure) throw firstFailure;
      client.release();
      return result;
    } catch (error) {
      await query('rollback').then(
        () => client.release(),
        () => client.release(true),
      );
      throw firstFailure ?? error;
    }
  }

  return { query: (sql, values) => run(pool, sql, values), transaction, close: () => pool.end() };
}
