import { z } from 'zod';
import { eventSchema } from '../events/event';
import { groupBy } from '../group-by';
import { taskSchema } from '../plan/task';
import { atTime, dayOf, type LocalSpan } from '../time/wall-clock';
import { calendarItemSchema, type CalendarItem } from './calendar-item';
import { daysOf } from './month';

/** Everything that falls in one month. */
export const calendarMonthSchema = z.object({
  month: z.string(),
  events: eventSchema
    .pick({ id: true, title: true, location: true, startsLocal: true, endsLocal: true })
    .array(),
  items: calendarItemSchema.array(),
  tasks: taskSchema.extend({ eventTitle: z.string() }).array(),
});
export type CalendarMonth = z.infer<typeof calendarMonthSchema>;

export type AgendaEntry =
  | (CalendarMonth['events'][number] & { kind: 'event' })
  | CalendarItem
  | (CalendarMonth['tasks'][number] & { kind: 'task' });

export interface AgendaDay {
  day: string;
  entries: AgendaEntry[];
}

/** What ends at midnight does not reach into the next day. */
function touchesDay({ startsLocal, endsLocal }: LocalSpan, day: string): boolean {
  return dayOf(startsLocal) <= day && endsLocal > atTime(day, '00:00');
}

function startOf(entry: Exclude<AgendaEntry, { kind: 'task' }>): string {
  if (entry.kind === 'event') return entry.startsLocal;
  return entry.time === null ? '' : atTime(entry.date, entry.time);
}

/** Every day of the month. Whole-day items come first, then what has a time, then the tasks that are due. */
export function agendaOf({ month, events, items, tasks }: CalendarMonth): AgendaDay[] {
  const itemsByDay = groupBy(items, ({ date }) => date);
  const tasksByDay = groupBy(tasks, ({ dueDate }) => dueDate);
  return daysOf(month).map((day) => {
    const happenings = [
      ...events
        .filter((event) => touchesDay(event, day))
        .map((event) => ({ ...event, kind: 'event' as const })),
      ...(itemsByDay.get(day) ?? []),
    ].sort((a, b) => startOf(a).localeCompare(startOf(b)));
    const due = tasksByDay.get(day)?.map((task) => ({ ...task, kind: 'task' as const })) ?? [];
    return { day, entries: [...happenings, ...due] };
  });
}
