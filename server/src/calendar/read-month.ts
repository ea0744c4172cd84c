import { firstDayOf, monthAfter, type CalendarMonth } from '@bunting/core';
import { and, eq, gt, gte, lt } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { calendarItems, events, tasks, type OrganizationRow } from '../db/schema';
import { tasksAcrossEvents } from '../plan/tasks-across-events';
import { startOfDay, toLocalSpan } from '../time/zones';
import { listCalendarItems } from './items';

export async function readMonth(db: Queries, org: OrganizationRow, month: string): Promise<CalendarMonth> {
  const from = firstDayOf(month);
  const until = firstDayOf(monthAfter(month));
  const overlapping = await db
    .select()
    .from(events)
    .where(
      and(
        eq(events.orgId, org.id),
        lt(events.startsAt, startOfDay(until, org.timezone)),
        gt(events.endsAt, startOfDay(from, org.timezone)),
      ),
    )
    .orderBy(events.startsAt, events.id);

  return {
    month,
    events: overlapping.map((event) => ({ ...event, ...toLocalSpan(event, org.timezone) })),
    items: await listCalendarItems(
      db,
      org.id,
      and(gte(calendarItems.date, from), lt(calendarItems.date, until)),
    ),
    tasks: await tasksAcrossEvents(db, org, and(gte(tasks.dueDate, from), lt(tasks.dueDate, until))),
  };
}
