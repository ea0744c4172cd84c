import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { isOutage } from './outage';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database, or a transaction in it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

const CONNECTIONS = 20;
/** For a connection, and for each answer. The app gives up on a call after 15 seconds. */
const LONGEST_WAIT_MS = 10_000;
const LONGEST_PAUSE_MS = 30_000;

/** A lost connection fails its query and leaves the pool. Unheard, its event would end the process. */
function ignoreLoss(): void {}

async function setUpConnection(client: pg.ClientBase): Promise<void> {
  client.on('error', ignoreLoss);
  // PostgreSQL would spend half a second compiling a long list's query, to save a millisecond in running it.
  await client.query('set jit = off');
}

export function connectDatabase(url: string | undefined, overrides?: pg.PoolConfig): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: CONNECTIONS,
    connectionTimeoutMillis: LONGEST_WAIT_MS,
    query_timeout: LONGEST_WAIT_MS,
    keepAlive: true,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it, though its types don't say so
    onConnect: setUpConnection,
    ...overrides,
  });
  pool.on('error', ignoreLoss);
  return drizzle(pool, { casing: 'snake_case' });
}

const queriesByConnection = new WeakMap<pg.PoolClient, Queries>();

function queriesOn(client: pg.PoolClient): Queries {
  const queries = queriesByConnection.get(client) ?? drizzle(client, { casing: 'snake_case' });
  queriesByConnection.set(client, queries);
  return queries;
}

/**
 * Runs a job in a transaction. Drizzle's own loses a connection that breaks at BEGIN, and returns one that has
 * gone silent to the pool.
 *
 * PostgreSQL ends a transaction that pauses for longer than `longestPauseMs` between statements. Otherwise, one
 * whose connection was lost without a word would keep its locks for hours.
 */
export async function inTransaction<Result>(
  db: Database,
  job: (tx: Queries) => Promise<Result>,
  longestPauseMs = LONGEST_PAUSE_MS,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    await client.query(`begin;
      set local statement_timeout = ${db.$client.options.query_timeout ?? 0};
      set local idle_in_transaction_session_timeout = ${longestPauseMs}`);
    const result = await job(queriesOn(client));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    const isRolledBack = !isOutage(error) && (await client.query('rollback').catch(() => false));
    // Given true, this closes the connection, which rolls back as well.
    client.release(!isRolledBack);
    throw error;
  }
}
