import { sql, type SQL } from 'drizzle-orm';
import type { Queries } from './database';
import { prepared } from './prepared';

const LOCKS = { share: sql`pg_advisory_xact_lock_shared`, update: sql`pg_advisory_xact_lock` };
export type LockStrength = keyof typeof LOCKS;

/** Selecting this locks a name until the transaction ends. Those who wait are served in order. */
export function turnAt(name: SQL, strength: LockStrength): SQL {
  return sql`${LOCKS[strength]}(hashtextextended(${name}, 0))`;
}

/** For a check and a write that have no row to lock. */
export async function takeTurn(tx: Queries, name: string): Promise<void> {
  await prepared(tx, 'take turn', () =>
    tx.select({ taken: sql`true` }).from(turnAt(sql`${sql.placeholder('name')}`, 'update')),
  ).execute({ name });
}
