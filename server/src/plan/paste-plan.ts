import { randomUUID } from 'node:crypto';
import { areaNamed, countPastedTasks, type PastedPlan } from '@bunting/core';
import { eq } from 'drizzle-orm';
import { createOnce } from '../db/create-once';
import { areas, tasks } from '../db/schema';
import { lockEvent } from '../events/lock-event';
import { requireRoom } from '../events/require-room';
import type { Work } from '../parts';
import { listAreas, sortAfter } from './areas';

/** Adds a pasted list to the plan. A heading that names an existing area joins it. */
export async function pastePlan(
  { tx }: Work,
  eventId: string,
  { id, text: sections }: PastedPlan,
): Promise<void> {
  await lockEvent(tx, eventId, 'update');
  await createOnce(tx, { table: tasks, id, parent: eq(tasks.eventId, eventId) }, async (firstTaskId) => {
    const existing = await listAreas(tx, eventId);
    const newAreas = sections
      .flatMap(({ areaName }) => (areaName === null || areaNamed(areaName, existing) ? [] : areaName))
      .map((name, index) => ({ id: randomUUID(), eventId, name, sort: sortAfter(existing) + index }));
    await requireRoom(tx, eventId, 'areas', newAreas.length);
    await requireRoom(tx, eventId, 'tasks', countPastedTasks(sections));
    if (newAreas.length > 0) await tx.insert(areas).values(newAreas);

    const [first, ...rest] = sections.flatMap(({ areaName, titles }) => {
      const area = areaName === null ? undefined : areaNamed(areaName, [...existing, ...newAreas]);
      return titles.map((title) => ({ eventId, areaId: area?.id, title }));
    });
    if (first) await tx.insert(tasks).values([{ ...first, id: firstTaskId }, ...rest]);
  });
}
