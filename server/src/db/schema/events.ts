import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { belongsTo, instant, mayPointAt, primaryId, textOrEmpty } from './columns';
import { members, organizations } from './orgs';

export const events = pgTable(
  'events',
  {
    id: primaryId(),
    orgId: belongsTo(() => organizations.id),
    title: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    location: textOrEmpty(),
    description: textOrEmpty(),
    budgetTotalCents: integer().notNull().default(0),
    signupSlug: text().notNull().unique('events_signup_slug'),
    linkReplacedAt: instant(),
    signupsOpen: boolean().notNull().default(true),
    sourceEventId: mayPointAt((): AnyPgColumn => events.id),
    createdBy: uuid()
      .notNull()
      .references(() => members.id),
    contactId: uuid()
      .notNull()
      .references(() => members.id),
  },
  (event) => [
    index('events_org').on(event.orgId, event.startsAt),
    index('events_source').on(event.sourceEventId),
    check('events_end_after_start', sql`${event.endsAt} > ${event.startsAt}`),
    check('events_budget_not_negative', sql`${event.budgetTotalCents} >= 0`),
  ],
);
export type EventRow = typeof events.$inferSelect;
