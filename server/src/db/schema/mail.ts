import { EMAIL_STATUSES } from '@bunting/core';
import { isNotNull, sql } from 'drizzle-orm';
import { check, index, integer, json, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { EmailContent } from '../../mail/content';
import { insertionOrder, instant, primaryId } from './columns';

export const emailStatus = pgEnum('email_status', EMAIL_STATUSES);

/** No foreign key leads here or away: a row outlives what it speaks of, and is locked while it is sent. */
export const outbox = pgTable(
  'outbox',
  {
    id: primaryId(),
    position: insertionOrder(),
    kind: text().notNull(),
    orgId: uuid(),
    /** Mail to one recipient on one topic goes in order. */
    topic: text(),
    priority: integer().notNull(),
    recipient: text(),
    content: json().$type<EmailContent>(),
    status: emailStatus().notNull().default('waiting'),
    attempts: integer().notNull().default(0),
    queuedAt: instant().notNull(),
    nextAttemptAt: instant().notNull(),
    expiresAt: instant().notNull(),
    settledAt: instant(),
  },
  (email) => {
    const isWaiting = sql`${email.status} = 'waiting'`;
    // Each index words "waiting" so that only its own query can use it. Mail comes in bursts, while the
    // statistics still say that none waits, and PostgreSQL would then think any of the three as good as another.
    return [
      index('outbox_waiting').on(email.priority, email.position).where(isWaiting),
      index('outbox_waiting_in_order')
        .on(email.recipient, email.topic, email.position)
        .where(isNotNull(email.recipient)),
      index('outbox_waiting_by_org')
        .on(email.orgId, email.queuedAt)
        .where(sql`${isWaiting} and ${isNotNull(email.orgId)}`),
      check(
        'outbox_keeps_text_only_while_waiting',
        sql`num_nonnulls(${email.recipient}, ${email.content}) = case when ${isWaiting} then 2 else 0 end`,
      ),
    ];
  },
);

/** Emails that must no longer go. Noted apart from the outbox, so that withdrawing never waits for a sender. */
export const emailWithdrawals = pgTable('email_withdrawals', { emailId: uuid().primaryKey() });
