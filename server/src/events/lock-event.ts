import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { events, organizations, type EventRow, type OrganizationRow } from '../db/schema';
import { found } from '../http/refusal';

/** An event with what its pages and emails say about who runs it. */
export interface HostedEvent extends EventRow {
  org: OrganizationRow;
  contact: { name: string; email: string };
}

// Not a join: PostgreSQL drops a joined row whose key changed while this query waited for its lock.
const contact = sql<HostedEvent['contact']>`(
  select json_build_object('name', members.name, 'email', members.email) from members where members.id = events.contact_id
)`;

/** Picks an event by its id, or by any other condition. */
type WhichEvent = string | SQL;

async function selectEvent(db: Queries, which: WhichEvent, lock?: 'share' | 'update'): Promise<HostedEvent> {
  const query = db
    .select({ ...getTableColumns(events), org: organizations, contact })
    .from(events)
    .innerJoin(organizations, eq(organizations.id, events.orgId))
    .where(typeof which === 'string' ? eq(events.id, which) : which);
  return found(await (lock ? query.for(lock, { of: events }) : query), 'event');
}

export function readEvent(db: Queries, which: WhichEvent): Promise<HostedEvent> {
  return selectEvent(db, which);
}

/**
 * The first lock of any change inside an event. 'share' is for booking and for the event's lists; 'update'
 * keeps everyone else out, for what touches the event itself or many volunteers at once.
 */
export function lockEvent(
  tx: Queries,
  which: WhichEvent,
  strength: 'share' | 'update',
): Promise<HostedEvent> {
  return selectEvent(tx, which, strength);
}
