import { CALENDAR_ITEM_KINDS } from '@bunting/core';
import { date, index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { belongsTo, primaryId } from './columns';
import { organizations } from './orgs';

export const calendarItemKind = pgEnum('calendar_item_kind', CALENDAR_ITEM_KINDS);

export const calendarItems = pgTable(
  'calendar_items',
  {
    id: primaryId(),
    orgId: belongsTo(() => organizations.id),
    kind: calendarItemKind().notNull(),
    title: text().notNull(),
    date: date().notNull(),
    time: text(),
  },
  (item) => [index('calendar_items_org').on(item.orgId, item.date)],
);
