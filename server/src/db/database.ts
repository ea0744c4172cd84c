import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database, or a transaction in it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

const CONNECTIONS = 20;
const CONNECTION_WAIT_MS = 10_000;

export function connectDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    keepAlive: true,
  });
  // A lost connection fails its query and leaves the pool. Unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return drizzle(pool, { casing: 'snake_case' });
}

const queriesByConnection = new WeakMap<pg.PoolClient, Queries>();

/** Lends one connection. Drizzle's own pooled transaction never returns one that breaks at BEGIN. */
export async function withConnection<Result>(
  db: Database,
  job: (connection: Queries) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    const queries = queriesByConnection.get(client) ?? drizzle(client, { casing: 'snake_case' });
    queriesByConnection.set(client, queries);
    return await job(queries);
  } finally {
    client.release();
  }
}
