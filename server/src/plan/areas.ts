import { areaNamed, type Area, type AreaChanges, type NewArea } from '@bunting/core';
import { and, eq, sql } from 'drizzle-orm';
import { hasChanges } from '../db/changes';
import { createOnce } from '../db/create-once';
import type { Queries } from '../db/database';
import { idsOf } from '../db/is-among';
import { areas } from '../db/schema';
import { lockEvent } from '../events/lock-event';
import { requireRoom } from '../events/require-room';
import { found, invalidField } from '../http/refusal';
import { requireMember } from '../orgs/members';
import type { Work } from '../parts';

export function listAreas(db: Queries, eventId: string, areaId?: string): Promise<Area[]> {
  return db
    .select()
    .from(areas)
    .where(and(eq(areas.eventId, eventId), areaId ? eq(areas.id, areaId) : undefined))
    .orderBy(areas.sort, areas.name);
}

async function readArea(db: Queries, eventId: string, areaId: string): Promise<Area> {
  return found(await listAreas(db, eventId, areaId), 'area');
}

export function sortAfter(existing: Area[]): number {
  return (existing.at(-1)?.sort ?? -1) + 1;
}

function requireFreeName(name: string, others: Area[]): void {
  const namesake = areaNamed(name, others);
  if (namesake) throw invalidField('name', `This event already has an area called ${namesake.name}.`);
}

export async function createArea({ tx }: Work, eventId: string, area: NewArea): Promise<Area> {
  const event = await lockEvent(tx, eventId, 'update');
  const areaId = await createOnce(
    tx,
    { table: areas, id: area.id, parent: eq(areas.eventId, eventId) },
    async (id) => {
      await requireRoom(tx, eventId, 'areas');
      const existing = await listAreas(tx, eventId);
      requireFreeName(area.name, existing);
      if (area.leadId) await requireMember(tx, event.orgId, area.leadId, 'leadId');
      await tx.insert(areas).values({ sort: sortAfter(existing), ...area, id, eventId });
    },
  );
  return readArea(tx, eventId, areaId);
}

export async function changeArea(
  { tx }: Work,
  eventId: string,
  areaId: string,
  changes: AreaChanges,
): Promise<Area> {
  const event = await lockEvent(tx, eventId, 'update');
  const area = await readArea(tx, eventId, areaId);
  if (changes.name)
    requireFreeName(
      changes.name,
      (await listAreas(tx, eventId)).filter(({ id }) => id !== areaId),
    );
  if (changes.leadId) await requireMember(tx, event.orgId, changes.leadId, 'leadId');
  if (hasChanges(changes)) await tx.update(areas).set(changes).where(eq(areas.id, areaId));
  return { ...area, ...changes };
}

/** Areas that someone added meanwhile keep their order, after the named ones. */
export async function reorderAreas({ tx }: Work, eventId: string, areaIds: string[]): Promise<Area[]> {
  await lockEvent(tx, eventId, 'update');
  const existing = idsOf(await listAreas(tx, eventId));
  if (!areaIds.every((id) => existing.includes(id)))
    throw invalidField('ids', 'One of these areas is no longer in the plan.');
  const order = [...new Set([...areaIds, ...existing])];
  await tx
    .update(areas)
    .set({ sort: sql`array_position(${sql.param(order)}::uuid[], ${areas.id}) - 1` })
    .where(eq(areas.eventId, eventId));
  return listAreas(tx, eventId);
}

/** Its tasks and spots stay, without an area. */
export async function deleteArea({ tx }: Work, eventId: string, areaId: string): Promise<void> {
  await lockEvent(tx, eventId, 'update');
  await readArea(tx, eventId, areaId);
  await tx.delete(areas).where(eq(areas.id, areaId));
}
