import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Finds the group's events first. Given only a join, PostgreSQL may choose to read every group's rows. */
export function isInEventsOf(orgId: string, eventId: SQLWrapper): SQL {
  return sql`${eventId} = any(array(select id from events where org_id = ${orgId}))`;
}
