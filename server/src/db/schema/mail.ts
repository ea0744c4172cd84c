import { sql } from 'drizzle-orm';
import { index, integer, json, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { EmailContent } from '../../mail/content';
import { belongsTo, insertionOrder, instant, primaryId } from './columns';
import { events } from './events';
import { members } from './orgs';

export const emailStatus = pgEnum('email_status', ['waiting', 'sent', 'refused', 'expired']);

/** Outlives the signups and events that it speaks of, so it has no foreign keys. */
export const outbox = pgTable(
  'outbox',
  {
    id: primaryId(),
    position: insertionOrder(),
    kind: text().notNull(),
    orgId: uuid(),
    /** Mail to one recipient on one topic goes in order. */
    topic: text(),
    recipient: text().notNull(),
    priority: integer().notNull(),
    /** Cleared once the email is no longer waiting. */
    content: json().$type<EmailContent>(),
    status: emailStatus().notNull().default('waiting'),
    attempts: integer().notNull().default(0),
    queuedAt: instant().notNull(),
    nextAttemptAt: instant().notNull(),
    expiresAt: instant().notNull(),
    settledAt: instant(),
  },
  (email) => [
    index('outbox_waiting')
      .on(email.priority, email.position)
      .where(sql`${email.status} = 'waiting'`),
  ],
);

export const announcements = pgTable(
  'announcements',
  {
    id: primaryId(),
    eventId: belongsTo(() => events.id),
    subject: text().notNull(),
    body: text().notNull(),
    sentBy: uuid()
      .notNull()
      .references(() => members.id),
    sentAt: instant().notNull(),
    recipientCount: integer().notNull(),
  },
  (announcement) => [index('announcements_event').on(announcement.eventId)],
);
