import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, insertionOrder, instant, primaryId } from './columns';
import { events } from './events';
import { members } from './orgs';

export const announcements = pgTable(
  'announcements',
  {
    id: primaryId(),
    eventId: belongsTo(() => events.id),
    position: insertionOrder(),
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
