// Stops `npm test` with one message, before the long builds, when something that it needs is missing.
import { requirePostgres } from '../dev/server/postgres';
import { findChromium } from './support/chromium';

try {
  await requirePostgres();
  findChromium();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
