import { TASK_STATUSES } from '@bunting/core';
import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, insertionOrder, instant, mayPointAt, primaryId, textOrEmpty } from './columns';
import { events } from './events';
import { members } from './orgs';

export const areas = pgTable(
  'areas',
  {
    id: primaryId(),
    eventId: belongsTo(() => events.id),
    name: text().notNull(),
    sort: integer().notNull(),
    leadId: mayPointAt(() => members.id),
  },
  (area) => [index('areas_event').on(area.eventId), index('areas_lead').on(area.leadId)],
);

export const taskStatus = pgEnum('task_status', TASK_STATUSES);

/** A task that is still to get its "Due today" notice. A new due date or a new assignee earns a new one. */
export const isUntold = sql`status = 'todo' and assignee_id is not null
  and (due_date, assignee_id) is distinct from (due_notice_on, due_notice_to)`;

export const tasks = pgTable(
  'tasks',
  {
    id: primaryId(),
    eventId: belongsTo(() => events.id),
    areaId: mayPointAt(() => areas.id),
    position: insertionOrder(),
    title: text().notNull(),
    notes: textOrEmpty(),
    assigneeId: mayPointAt(() => members.id),
    dueDate: date(),
    status: taskStatus().notNull().default('todo'),
    doneAt: instant(),
    doneBy: mayPointAt(() => members.id),
    /** The due date and the assignee of the last "Due today" notice. */
    dueNoticeOn: date(),
    dueNoticeTo: uuid(),
  },
  (task) => [
    index('tasks_event').on(task.eventId),
    index('tasks_area').on(task.areaId),
    index('tasks_assignee').on(task.assigneeId),
    index('tasks_untold').on(task.dueDate).where(isUntold),
    check('tasks_done_has_time', sql`(${task.status} = 'done') = (${task.doneAt} is not null)`),
  ],
);
export type TaskRow = typeof tasks.$inferSelect;
