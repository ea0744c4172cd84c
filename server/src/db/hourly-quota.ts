// Limits over a rolling hour. They live in the database, so they hold across processes and restarts.
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Work } from '../parts';
import { prepared } from './prepared';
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
  const uses = await prepared(tx, 'quota uses', () =>
    tx
      .select({ id: quotaUses.id })
      .from(quotaUses)
      .where(and(eq(quotaUses.key, sql.placeholder('key')), gt(quotaUses.usedAt, sql.placeholder('since')))),
  ).execute({ key, since: subHours(now, 1) });
  return uses.length >= max;
}

export async function spendQuota({ tx, now }: Work, { key }: HourlyQuota): Promise<void> {
  await prepared(tx, 'spend quota', () =>
    tx.insert(quotaUses).values({ key: sql.placeholder('key'), usedAt: sql.placeholder('now') }),
  ).execute({ key, now });
}

export async function forgetOldQuotaUses({ tx, now }: Work): Promise<void> {
  await tx.delete(quotaUses).where(lte(quotaUses.usedAt, subHours(now, 1)));
}
