// What happens to the plan when its event moves or is repeated.
import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { areas, tasks } from '../db/schema';
import { listAreas } from './areas';

function dueDateAfter(days: number): SQL<string | null> {
  return sql`${tasks.dueDate} + ${days}::int`.mapWith(tasks.dueDate);
}

function hasOpenDueDate(eventId: string): SQL | undefined {
  return and(eq(tasks.eventId, eventId), eq(tasks.status, 'todo'), isNotNull(tasks.dueDate));
}

export async function countOpenDueDates(tx: Queries, eventId: string): Promise<number> {
  return tx.$count(tasks, hasOpenDueDate(eventId));
}

export async function moveOpenDueDates(tx: Queries, eventId: string, days: number): Promise<void> {
  await tx
    .update(tasks)
    .set({ dueDate: dueDateAfter(days) })
    .where(hasOpenDueDate(eventId));
}

/** Copies areas and tasks, with nobody on them and nothing done. Gives each copied area's id by its source's. */
export async function copyPlan(
  tx: Queries,
  sourceId: string,
  eventId: string,
  days: number,
): Promise<Map<string | null, string>> {
  const copiedAreaIds = new Map<string | null, string>();
  const copiedAreas = (await listAreas(tx, sourceId)).map(({ id: sourceAreaId, name, sort }) => {
    const id = randomUUID();
    copiedAreaIds.set(sourceAreaId, id);
    return { id, eventId, name, sort };
  });
  if (copiedAreas.length > 0) await tx.insert(areas).values(copiedAreas);

  const sourceTasks = await tx
    .select({ title: tasks.title, notes: tasks.notes, areaId: tasks.areaId, dueDate: dueDateAfter(days) })
    .from(tasks)
    .where(eq(tasks.eventId, sourceId))
    .orderBy(tasks.position);
  const copiedTasks = sourceTasks.map((task) => ({
    ...task,
    eventId,
    areaId: copiedAreaIds.get(task.areaId),
  }));
  if (copiedTasks.length > 0) await tx.insert(tasks).values(copiedTasks);
  return copiedAreaIds;
}
