import { NOTIFICATION_TYPES } from '@bunting/core';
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
    subject: text({ enum: ['task', 'shopping_item', 'event'] }).notNull(),
    refId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull(),
    read: boolean().notNull().default(false),
  },
  (notification) => [
    index('notifications_member').on(notification.memberId, notification.position),
    index('notifications_event').on(notification.eventId),
  ],
);
