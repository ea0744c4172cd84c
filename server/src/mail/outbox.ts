import { addDays } from 'date-fns/addDays';
import { outbox } from '../db/schema';
import type { Work } from '../parts';
import type { EmailContent } from './content';

const RETRY_DAYS = 3;
const PRIORITIES = { awaited: 0, ordinary: 1, bulk: 2 };

export interface Email {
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

/** Stores emails with the work that causes them. They are sent after its commit. */
export async function queueEmails(work: Work, emails: Email[]): Promise<void> {
  if (emails.length === 0) return;
  await work.tx.insert(outbox).values(
    emails.map((email) => ({
      ...email,
      priority: PRIORITIES[email.priority],
      queuedAt: work.now,
      nextAttemptAt: work.now,
      expiresAt: email.expiresAt ?? addDays(work.now, RETRY_DAYS),
    })),
  );
  work.afterCommit(work.wakeMailSender);
}
