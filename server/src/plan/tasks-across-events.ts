import type { Task } from '@bunting/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { events, tasks, type OrganizationRow } from '../db/schema';
import { isInEventsOf } from '../events/in-events-of';
import { presentTask } from './read-tasks';

/** By due date. Those without one come last. */
export async function tasksAcrossEvents(
  db: Queries,
  org: OrganizationRow,
  which: SQL | undefined,
): Promise<(Task & { eventTitle: string })[]> {
  const rows = await db
    .select({ task: tasks, eventTitle: events.title })
    .from(tasks)
    .innerJoin(events, eq(events.id, tasks.eventId))
    .where(and(eq(events.orgId, org.id), isInEventsOf(org.id, tasks.eventId), which))
    .orderBy(tasks.dueDate, events.startsAt, tasks.position);
  return rows.map(({ task, eventTitle }) => ({ ...presentTask(task, org.timezone), eventTitle }));
}
