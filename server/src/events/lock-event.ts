import { eq, getTableColumns } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { events, organizations, type EventRow, type OrganizationRow } from '../db/schema';
import { found } from '../http/refusal';

export interface LockedEvent extends EventRow {
  org: OrganizationRow;
}

/**
 * The first lock of any change inside an event: 'share' to book or to change its parts, and 'update' to
 * edit, close, move or delete the event itself. Spots by id come next, then signups.
 */
export async function lockEvent(
  tx: Queries,
  eventId: string,
  strength: 'share' | 'update',
): Promise<LockedEvent> {
  const rows = await tx
    .select({ ...getTableColumns(events), org: organizations })
    .from(events)
    .innerJoin(organizations, eq(organizations.id, events.orgId))
    .where(eq(events.id, eventId))
    .for(strength, { of: events });
  return found(rows, 'event');
}
