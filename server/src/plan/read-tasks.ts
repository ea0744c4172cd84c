import { plusDays, type Task } from '@bunting/core';
import type { SQL } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { tasks, type TaskRow } from '../db/schema';
import { startOfDay, toLocal } from '../time/zones';

export function presentTask(task: TaskRow, zone: string): Task {
  return {
    ...task,
    overdueAt: task.dueDate && startOfDay(plusDays(task.dueDate, 1), zone).toISOString(),
    doneAt: task.doneAt?.toISOString() ?? null,
    doneLocal: task.doneAt && toLocal(task.doneAt, zone),
  };
}

export async function readTasks(db: Queries, zone: string, which: SQL): Promise<Task[]> {
  const rows = await db.select().from(tasks).where(which).orderBy(tasks.position);
  return rows.map((task) => presentTask(task, zone));
}
