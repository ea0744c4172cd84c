import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIR } from '../locations';
import type { Database } from './database';
import { takeTurn } from './take-turn';

/** Brings the tables up to date. Processes that start together take turns. */
export async function migrateDatabase(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    await takeTurn(tx, 'migrations');
    await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
  });
}
