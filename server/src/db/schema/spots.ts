import { LIMITS } from '@bunting/core';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { belongsTo, insertionOrder, instant, mayPointAt, primaryId, textOrEmpty } from './columns';
import { events } from './events';
import { areas } from './plan';

export const spots = pgTable(
  'spots',
  {
    id: primaryId(),
    eventId: belongsTo(() => events.id),
    areaId: mayPointAt(() => areas.id),
    position: insertionOrder(),
    title: text().notNull(),
    instructions: textOrEmpty(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    needed: integer().notNull(),
  },
  (spot) => [
    index('spots_event').on(spot.eventId),
    index('spots_area').on(spot.areaId),
    index('spots_start').on(spot.startsAt),
    check('spots_end_after_start', sql`${spot.endsAt} > ${spot.startsAt}`),
    check(
      'spots_needed_in_range',
      sql`${spot.needed} between 1 and ${sql.raw(String(LIMITS.peoplePerSpot))}`,
    ),
  ],
);
export type SpotRow = typeof spots.$inferSelect;
