import { sql } from 'drizzle-orm';
import type { Queries } from './database';

/** Locks a name until the transaction ends, for a check and a write that have no row to lock. */
export async function takeTurn(tx: Queries, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
