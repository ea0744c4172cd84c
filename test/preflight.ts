// Stops `npm test` with one message, before the long builds, when something that it needs is missing.
import which from 'which';
import { requirePostgres } from '../dev/server/postgres';
import { findChromium } from './support/chromium';

try {
  await requirePostgres();
  findChromium();
  const missing = ['pg_dump', 'pg_restore', 'psql'].find((tool) => !which.sync(tool, { nothrow: true }));
  if (missing)
    throw new Error(`${missing} was not found. Add the folder with PostgreSQL's programs to PATH.`);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
