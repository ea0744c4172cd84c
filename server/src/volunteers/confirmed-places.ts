import { sql } from 'drizzle-orm';

/** The places taken in each row of `spots`, for a query that selects from that table. */
export const confirmedPlaces = sql<number>`(
  select coalesce(sum(taken.places), 0)::int from signups taken
  where taken.spot_id = spots.id and taken.status = 'confirmed'
)`;
