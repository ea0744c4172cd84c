// Sends a few emails while their rows stay locked. If the process dies, the locks go and another takes them.
import { groupBy, type EmailStatus } from '@bunting/core';
import { sql } from 'drizzle-orm';
import { inTransaction, type Queries } from '../db/database';
import { idsOf, isAmong } from '../db/is-among';
import { outbox } from '../db/schema';
import type { Parts } from '../parts';
import type { Mailer, OutgoingEmail } from './mailer';
import { isWaiting } from './outbox';

const BATCH_SIZE = 5;
const LONGEST_WAIT_SECONDS = 300;
/** Well beyond the mailer's time-outs. After it, PostgreSQL frees the rows of a sender that has vanished. */
const LONGEST_BATCH_MS = 300_000;

interface ClaimedEmail extends OutgoingEmail, Record<string, unknown> {
  isExpired: boolean;
  isWithdrawn: boolean;
}

export interface Attempt {
  id: string;
  /** Still 'waiting' after a failure that may pass. */
  status: EmailStatus;
  error?: unknown;
}

/** Only a waiting email has a recipient, so `line` holds no others. */
async function claim(tx: Queries, now: Date): Promise<ClaimedEmail[]> {
  const { rows } = await tx.execute<ClaimedEmail>(sql`
    select id, recipient, content,
      expires_at <= ${now} as "isExpired",
      exists (select from email_withdrawals where email_id = outbox.id) as "isWithdrawn"
    from outbox
    where ${isWaiting} and next_attempt_at <= ${now}
      and (topic is null or position = (
        select min(position) from outbox line
        where line.recipient = outbox.recipient and line.topic = outbox.topic
      ))
    order by priority, position
    limit ${BATCH_SIZE}
    for update skip locked`);
  return rows;
}

async function attempt(mailer: Mailer, email: ClaimedEmail): Promise<Attempt> {
  const { id } = email;
  if (email.isWithdrawn) return { id, status: 'withdrawn' };
  if (email.isExpired) return { id, status: 'expired' };
  try {
    return { id, status: await mailer.send(email) };
  } catch (error) {
    return { id, status: 'waiting', error };
  }
}

async function record(tx: Queries, ids: string[], status: EmailStatus, now: Date): Promise<void> {
  const doublingWait = sql`make_interval(secs => least(${LONGEST_WAIT_SECONDS}, 2 ^ least(${outbox.attempts}, 16)))`;
  const outcome =
    status === 'waiting'
      ? { nextAttemptAt: sql`${now}::timestamptz + ${doublingWait}` }
      : { status, settledAt: now, recipient: null, content: null };
  await tx
    .update(outbox)
    .set({ ...outcome, attempts: sql`${outbox.attempts} + 1` })
    .where(isAmong(outbox.id, ids));
}

export function sendBatch({ db, mailer, clock }: Parts): Promise<Attempt[]> {
  return inTransaction(
    db,
    async (tx) => {
      const claimed = await claim(tx, clock.now());
      const attempts = await Promise.all(claimed.map((email) => attempt(mailer, email)));
      for (const [status, alike] of groupBy(attempts, ({ status }) => status)) {
        await record(tx, idsOf(alike), status, clock.now());
      }
      return attempts;
    },
    LONGEST_BATCH_MS,
  );
}
