// One-time sign-in codes.
import { randomInt, randomUUID } from 'node:crypto';
import { SIGN_IN_CODE, type CodeEntry, type PendingGroup } from '@bunting/core';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNull, lt, lte, sql } from 'drizzle-orm';
import { isQuotaSpent, spendQuota } from '../db/hourly-quota';
import { idsOf } from '../db/is-among';
import { signInCodes } from '../db/schema';
import { Refusal } from '../http/refusal';
import { queueEmails, withdrawEmails } from '../mail/outbox';
import type { Work } from '../parts';
import { codeEmail } from './code-email';
import { hashSecret } from './secrets';

const WRONG_TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 10;
const WRONG_TRIES_PER_HOUR = 10;

function hashCode(id: string, code: string): string {
  return hashSecret(`${id}:${code}`);
}

/** Mails a code. With a group, that code alone founds it, so nobody can slip a group under another's sign-in. */
export async function sendCode(work: Work, email: string, pendingGroup?: PendingGroup): Promise<void> {
  const requests = { key: `codes:${email}`, max: CODES_PER_HOUR };
  if (await isQuotaSpent(work, requests)) {
    throw new Refusal(
      429,
      'too_many_codes',
      `We've sent ${CODES_PER_HOUR} codes to this address in the last hour. Enter the newest under "I already have a code", or try again later.`,
    );
  }
  await spendQuota(work, requests);

  if (!pendingGroup) {
    const replaced = await work.tx
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), isNull(signInCodes.pendingGroup)))
      .returning();
    await withdrawEmails(work, idsOf(replaced));
  }

  const id = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');
  const expiresAt = addMinutes(work.now, SIGN_IN_CODE.minutes);
  await work.tx.insert(signInCodes).values({ id, email, hash: hashCode(id, code), expiresAt, pendingGroup });
  await queueEmails(work, [
    {
      id,
      kind: 'sign_in_code',
      recipient: email,
      priority: 'awaited',
      expiresAt,
      content: codeEmail(code, pendingGroup),
    },
  ]);
}

/** Uses a code up. A refusal is returned, not thrown, because the wrong try must be committed. */
export async function redeemCode(
  work: Work,
  { email, code }: CodeEntry,
): Promise<Refusal | { pendingGroup: PendingGroup | null }> {
  const { tx, now } = work;
  const wrongTries = { key: `wrong-codes:${email}`, max: WRONG_TRIES_PER_HOUR };
  if (await isQuotaSpent(work, wrongTries)) {
    return new Refusal(
      429,
      'too_many_tries',
      'There were too many wrong codes for this address. Try again in an hour.',
    );
  }

  const isLive = and(
    eq(signInCodes.email, email),
    gt(signInCodes.expiresAt, now),
    lt(signInCodes.wrongTries, WRONG_TRIES_PER_CODE),
  );
  const live = await tx.select().from(signInCodes).where(isLive);
  const match = live.find(({ id, hash }) => hash === hashCode(id, code));
  if (match) {
    await tx.delete(signInCodes).where(eq(signInCodes.id, match.id));
    return match;
  }

  await tx
    .update(signInCodes)
    .set({ wrongTries: sql`${signInCodes.wrongTries} + 1` })
    .where(isLive);
  await spendQuota(work, wrongTries);
  const message =
    live.length > 0
      ? "That code isn't right. Check the newest email and try again."
      : 'That code no longer works. Ask for a new one.';
  return new Refusal(400, 'wrong_code', message, { code: message });
}

export async function forgetExpiredCodes({ tx, now }: Work): Promise<void> {
  await tx.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}
