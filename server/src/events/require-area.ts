import { and, eq } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { areas } from '../db/schema';
import { invalidField } from '../http/refusal';

/** Checks the area that a task or a spot names, and keeps it from being deleted until the commit. */
export async function requireArea(tx: Queries, eventId: string, areaId: string): Promise<void> {
  const [area] = await tx
    .select({ id: areas.id })
    .from(areas)
    .where(and(eq(areas.id, areaId), eq(areas.eventId, eventId)))
    .for('key share');
  if (!area) throw invalidField('areaId', "Choose one of this event's areas.");
}
