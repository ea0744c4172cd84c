import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs pg_dump, pg_restore or psql on a database, and gives what it printed. */
export async function runOn(databaseUrl, tool, ...args) {
  // Where an address names no host, these tools would take a Unix socket, and pg takes localhost.
  const env = { PGHOST: 'localhost', ...process.env };
  return (await promisify(execFile)(tool, [`--dbname=${databaseUrl}`, ...args], { env })).stdout;
}
