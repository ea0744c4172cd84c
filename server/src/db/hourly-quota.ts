// Limits over a rolling hour. They live in the database, so they hold across processes and restarts.
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Work } from '../parts';
import { quotaUses } from './schema';
import { takeTurn } from './take-turn';

export interface HourlyQuota {
  /** What is limited, and for whom: `code:pat@example.org`. */
  key: string;
  max: number;
}

/** The answer holds until the transaction ends: others who ask about this quota wait. */
export async function isQuotaSpent({ tx, now }: Work, { key, max }: HourlyQuota): Promise<boolean> {
  await takeTurn(tx, key);
  return (
    (await tx.$count(quotaUses, and(eq(quotaUses.key, key), gt(quotaUses.usedAt, subHours(now, 1))))) >= max
  );
}

export async function spendQuota({ tx, now }: Work, { key }: HourlyQuota): Promise<void> {
  await tx.insert(quotaUses).values({ key, usedAt: now });
}

export async function forgetOldQuotaUses({ tx, now }: Work): Promise<void> {
  await tx.delete(quotaUses).where(lte(quotaUses.usedAt, subHours(now, 1)));
}
