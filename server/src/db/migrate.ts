import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIR } from '../locations';
import { connectDatabase, inTransaction, type Database } from './database';
import { takeTurn } from './take-turn';

const NO_LIMIT = 0;

/** Brings the tables up to date, however long that takes. Processes that start together take turns. */
export async function migrateDatabase(db: Database): Promise<void> {
  const unhurried = connectDatabase(db.$client.options.connectionString, { query_timeout: NO_LIMIT });
  try {
    await inTransaction(
      unhurried,
      async (tx) => {
        await takeTurn(tx, 'migrations');
        await migrate(unhurried, { migrationsFolder: MIGRATIONS_DIR });
      },
      NO_LIMIT,
    );
  } finally {
    await unhurried.$client.end();
  }
}
