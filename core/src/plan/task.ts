import { z } from 'zod';
import { instantField } from '../fields';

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
  doneBy: z.string().nullable(),
});
export type Task = z.infer<typeof taskSchema>;

export function isOverdue(task: Pick<Task, 'status' | 'overdueAt'>, now: number): boolean {
  return task.status === 'todo' && task.overdueAt !== null && Date.parse(task.overdueAt) <= now;
}
