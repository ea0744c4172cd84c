import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { tokens } from '../db/schema';
import type { Work } from '../parts';
import { hashSecret, newSecret } from './secrets';

const IDLE_DAYS = 90;

export async function issueToken({ tx, now }: Work, email: string): Promise<string> {
  const token = newSecret();
  await tx.insert(tokens).values({ hash: hashSecret(token), email, lastUsedAt: now });
  return token;
}

/** The address that a live token stands for. Asking counts as using it. */
export async function holderOfToken(db: Queries, token: string, now: Date): Promise<string | undefined> {
  const isThisToken = eq(tokens.hash, hashSecret(token));
  const [stored] = await db
    .select()
    .from(tokens)
    .where(and(isThisToken, gt(tokens.lastUsedAt, subDays(now, IDLE_DAYS))));
  // Once an hour is exact enough, and keeps reads from writing.
  if (stored && stored.lastUsedAt < subHours(now, 1)) {
    await db.update(tokens).set({ lastUsedAt: now }).where(isThisToken);
  }
  return stored?.email;
}
