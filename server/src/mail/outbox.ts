// How the rest of the server hands mail over. sender.ts takes it from here.
import { randomUUID } from 'node:crypto';
import { STUCK_MAIL_MINUTES } from '@bunting/core';
import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, lte, notExists, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { isAmong } from '../db/is-among';
import { emailWithdrawals, outbox } from '../db/schema';
import type { Sweep, Work } from '../parts';
import type { EmailContent } from './content';

const RETRY_HOURS = 3 * 24;
const PRIORITIES = { awaited: 0, ordinary: 1, bulk: 2 };

export interface Email {
  /** Given by a caller that keeps it, to show the email's status or to withdraw it. */
  id?: string;
  kind: string;
  recipient: string;
  content: EmailContent;
  /** 'awaited' is for mail that someone is watching their inbox for. */
  priority: keyof typeof PRIORITIES;
  orgId?: string;
  /** Mail to one recipient on one topic, such as an event's id, goes in order. */
  topic?: string;
  /** For mail that is of no use after some time. */
  expiresAt?: Date;
}

export const isWaiting = sql`${outbox.status} = 'waiting'`;

/** Stores emails with the work that causes them. They are sent after its commit. */
export async function queueEmails(work: Work, emails: Email[]): Promise<void> {
  if (emails.length === 0) return;
  const rows = emails.map((email) => ({
    ...email,
    id: email.id ?? randomUUID(),
    priority: PRIORITIES[email.priority],
    expiresAt: email.expiresAt ?? addHours(work.now, RETRY_HOURS),
  }));
  // As one JSON value, so that any number of emails is one statement.
  await work.tx.execute(sql`
    insert into outbox (id, kind, org_id, topic, priority, recipient, content, expires_at, queued_at, next_attempt_at)
    select email.*, ${work.now}, ${work.now} from json_to_recordset(${JSON.stringify(rows)}) as email (
      id uuid, kind text, "orgId" uuid, topic text, priority int, recipient text, content json, "expiresAt" timestamptz
    )`);
  work.afterCommit(work.wakeMailSender);
}

async function withdraw({ tx }: Work, which: SQL | undefined): Promise<string[]> {
  const withdrawn = await tx
    .insert(emailWithdrawals)
    .select(tx.select({ emailId: outbox.id }).from(outbox).where(and(which, isWaiting)))
    .onConflictDoNothing()
    .returning();
  return withdrawn.map(({ emailId }) => emailId);
}

/** Stops those of these emails that have not gone yet, and gives their ids. */
export async function withdrawEmails(work: Work, emailIds: (string | null)[]): Promise<string[]> {
  const ids = emailIds.filter((id) => id !== null);
  return ids.length === 0 ? [] : withdraw(work, isAmong(outbox.id, ids));
}

export async function withdrawTopic(work: Work, topic: string, recipients: string[]): Promise<void> {
  await withdraw(work, and(eq(outbox.topic, topic), isAmong(outbox.recipient, recipients)));
}

export const forgetHeededWithdrawals: Sweep = (transact) =>
  transact(async ({ tx }) => {
    const stillWaiting = tx
      .select({ id: outbox.id })
      .from(outbox)
      .where(and(eq(outbox.id, emailWithdrawals.emailId), isWaiting));
    await tx.delete(emailWithdrawals).where(notExists(stillWaiting));
  });

export async function countStuckEmails(db: Queries, orgId: string, now: Date): Promise<number> {
  return db.$count(
    outbox,
    and(isWaiting, eq(outbox.orgId, orgId), lte(outbox.queuedAt, subMinutes(now, STUCK_MAIL_MINUTES))),
  );
}
