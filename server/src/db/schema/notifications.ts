import { NOTIFICATION_SUBJECTS, NOTIFICATION_TYPES } from '@bunting/core';
import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, insertionOrder, instant, primaryId } from './columns';
import { events } from './events';
import { members } from './orgs';

export const notificationType = pgEnum('notification_type', NOTIFICATION_TYPES);

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    memberId: belongsTo(() => members.id),
    eventId: belongsTo(() => events.id),
    position: insertionOrder(),
    type: notificationType().notNull(),
    subject: text({ enum: NOTIFICATION_SUBJECTS }).notNull(),
    refId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull(),
    read: boolean().notNull().default(false),
    /** When an app collected it, or it went by email. */
    deliveredAt: instant(),
    /** When it will go by email, if it is still going to. */
    emailAt: instant(),
  },
  (notification) => [
    index('notifications_member').on(notification.memberId, notification.position),
    index('notifications_event').on(notification.eventId),
    index('notifications_waiting')
      .on(notification.memberId)
      .where(sql`${notification.deliveredAt} is null`),
    index('notifications_to_email')
      .on(notification.emailAt)
      .where(sql`${notification.emailAt} is not null`),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;
