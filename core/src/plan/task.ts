import { z } from 'zod';
import { dateField, idField, instantField, ownIdShape, paragraphs, titleField } from '../fields';
import { can, canActFor, type Actor } from '../permissions';

export const TASK_STATUSES = ['todo', 'done'] as const;

export const taskSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  areaId: z.string().nullable(),
  title: z.string(),
  notes: z.string(),
  assigneeId: z.string().nullable(),
  dueDate: z.string().nullable(),
  /** The midnight that ends the due date, in the organization's zone. */
  overdueAt: instantField.nullable(),
  status: z.enum(TASK_STATUSES),
  doneAt: instantField.nullable(),
  doneLocal: z.string().nullable(),
  doneBy: z.string().nullable(),
});
export type Task = z.infer<typeof taskSchema>;

export function isOverdue(task: Pick<Task, 'status' | 'overdueAt'>, now: number): boolean {
  return task.status === 'todo' && task.overdueAt !== null && Date.parse(task.overdueAt) <= now;
}

const editable = z.object({
  title: titleField,
  notes: paragraphs().optional(),
  areaId: idField.nullish(),
  assigneeId: idField.nullish(),
  dueDate: dateField.nullish(),
  status: z.enum(TASK_STATUSES, 'A task is either to do or done.').optional(),
});

export const newTaskSchema = editable.extend(ownIdShape);
export type NewTask = z.infer<typeof newTaskSchema>;

export const taskChangesSchema = editable.partial();
export type TaskChanges = z.infer<typeof taskChangesSchema>;

/** A viewer may complete and reopen their own task, and change nothing else. */
export function canChangeTask(actor: Actor, task: Pick<Task, 'assigneeId'>, changes: TaskChanges): boolean {
  const isOnlyStatus = Object.keys(changes).every((field) => field === 'status');
  return isOnlyStatus ? canActFor(actor, task.assigneeId) : can(actor, 'editPlans');
}
