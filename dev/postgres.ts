/** The PostgreSQL server that development, tests and benchmarks make their databases on. */

import { existsSync } from 'node:fs';
import pg from 'pg';

if (existsSync('.env')) process.loadEnvFile();

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export function urlOfDatabase(name: string): string {
  return Object.assign(new URL(SERVER_URL), { pathname: name }).href;
}

export async function onServer(sql: string): Promise<unknown[]> {
  const client = new pg.Client({ connectionString: SERVER_URL, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query(sql)).rows;
  } catch (cause) {
    throw new Error(
      [
        `PostgreSQL at ${client.host}:${client.port}, as ${client.user}: ${(cause as Error).message}`,
        'Start PostgreSQL, or put its address in .env, with a user who may create databases and roles:',
        '  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/postgres',
      ].join('\n'),
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** Gives the database's address, creating it first if need be. */
export async function ensureDatabase(name: string): Promise<string> {
  const found = await onServer(`select from pg_database where datname = ${pg.escapeLiteral(name)}`);
  if (found.length === 0) {
    await onServer(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  return urlOfDatabase(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
