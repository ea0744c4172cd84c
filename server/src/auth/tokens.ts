import { subHours } from 'date-fns/subHours';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { tokens } from '../db/schema';
import type { Work } from '../parts';
import { hashSecret, newSecret } from './secrets';

const IDLE_DAYS = 90;

function isLiveAt(now: Date): SQL {
  return gt(tokens.lastUsedAt, subHours(now, IDLE_DAYS * 24));
}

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
    .where(and(isThisToken, isLiveAt(now)));
  // Once an hour is exact enough, and keeps reads from writing.
  if (stored && stored.lastUsedAt < subHours(now, 1)) {
    await db.update(tokens).set({ lastUsedAt: now }).where(isThisToken);
  }
  return stored?.email;
}

export async function revokeToken(db: Queries, token: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.hash, hashSecret(token)));
}

export async function forgetIdleTokens({ tx, now }: Work): Promise<void> {
  await tx.delete(tokens).where(not(isLiveAt(now)));
}
