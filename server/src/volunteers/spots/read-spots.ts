import type { Spot } from '@bunting/core';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { spots } from '../../db/schema';
import { presentSpan } from '../../time/zones';
import { confirmedPlaces } from '../confirmed-places';

export async function readSpots(db: Queries, eventId: string, zone: string, which?: SQL): Promise<Spot[]> {
  const rows = await db
    .select({ ...getTableColumns(spots), confirmed: confirmedPlaces })
    .from(spots)
    .where(and(eq(spots.eventId, eventId), which))
    .orderBy(spots.startsAt, spots.position);
  return rows.map((spot) => ({ ...spot, ...presentSpan(spot, zone) }));
}
