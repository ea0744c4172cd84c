// Finds the developer's own PostgreSQL server, for `npm run dev` and the tests.
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { describeError } from '../../server/src/http/describe-error';

const ENV_FILE = fileURLToPath(new URL('../../.env', import.meta.url));
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

// pg fills whatever an address leaves out from the PG* variables, and then from localhost:5432.
process.env.PGUSER ||= userInfo().username;
const SERVER_URL = process.env.DATABASE_URL || 'postgres:///';

/** The database that DATABASE_URL names, if it names one. */
export const namedDatabase = decodeURIComponent(new URL(SERVER_URL).pathname.slice(1));

export function urlOfDatabase(name: string): string {
  return Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;
}

async function administer(statement: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: urlOfDatabase('postgres'),
    connectionTimeoutMillis: 20_000,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw new Error(
      `PostgreSQL can't be used (${describeError(error).reason}). Start your PostgreSQL server, or set ` +
        'DATABASE_URL, in the environment or in .env, to one where you may create databases.',
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(name: string): Promise<void> {
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  if (rowCount === 0)
    await administer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

export async function requirePostgres(): Promise<void> {
  await administer('select');
}
