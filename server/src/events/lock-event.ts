import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { prepared } from '../db/prepared';
import { events, organizations, type EventRow, type OrganizationRow } from '../db/schema';
import { turnAt, type LockStrength } from '../db/take-turn';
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

/** Row locks let sharers jump the queue, so a rush of signups could keep an organizer from closing them. */
function placeInQueue(strength: LockStrength): { turn: SQL } {
  return { turn: turnAt(sql`'event:' || events.id`, strength) };
}

/** Picks an event by its id, or by its public link. */
type WhichEvent = string | { signupSlug: string };

async function selectEvent(db: Queries, which: WhichEvent, lock?: LockStrength): Promise<HostedEvent> {
  const [column, key] =
    typeof which === 'string' ? [events.id, which] : [events.signupSlug, which.signupSlug];
  const statement = prepared(db, `event by ${column.name} to ${lock ?? 'read'}`, () => {
    const query = db
      .select({ ...getTableColumns(events), org: organizations, contact, ...(lock && placeInQueue(lock)) })
      .from(events)
      .innerJoin(organizations, eq(organizations.id, events.orgId))
      .where(eq(column, sql.placeholder('key')));
    return lock ? query.for(lock, { of: events }) : query;
  });
  return found(await statement.execute({ key }), 'event');
}

export function readEvent(db: Queries, which: WhichEvent): Promise<HostedEvent> {
  return selectEvent(db, which);
}

/**
 * The first lock of any change inside an event. 'share' is for booking and for the event's lists; 'update'
 * keeps everyone else out, for what touches the event itself or many volunteers at once.
 */
export function lockEvent(tx: Queries, which: WhichEvent, strength: LockStrength): Promise<HostedEvent> {
  return selectEvent(tx, which, strength);
}
