import {
  canChangeTask,
  formatDay,
  joinDetails,
  type NewTask,
  type Task,
  type TaskChanges,
} from '@bunting/core';
import { and, eq, ne } from 'drizzle-orm';
import type { Caller } from '../auth/guard';
import { hasChanges } from '../db/changes';
import { createOnce } from '../db/create-once';
import type { Queries } from '../db/database';
import { idsOf, isAmong } from '../db/is-among';
import { tasks, type TaskRow } from '../db/schema';
import { lockEvent, type HostedEvent } from '../events/lock-event';
import { requireArea } from '../events/require-area';
import { requireRoom } from '../events/require-room';
import { forbidden, found, notFound } from '../http/refusal';
import { requireMember } from '../orgs/members';
import type { Push, Work } from '../parts';
import { readTasks } from './read-tasks';

async function requireReferences(
  tx: Queries,
  event: HostedEvent,
  { areaId, assigneeId }: TaskChanges,
): Promise<void> {
  if (areaId) await requireArea(tx, event.id, areaId);
  if (assigneeId) await requireMember(tx, event.orgId, assigneeId, 'assigneeId');
}

async function lockTasks(tx: Queries, eventId: string, taskIds: string[]): Promise<TaskRow[]> {
  const locked = await tx
    .select()
    .from(tasks)
    .where(and(eq(tasks.eventId, eventId), isAmong(tasks.id, taskIds)))
    .orderBy(tasks.id)
    .for('update');
  if (locked.length < new Set(taskIds).size) throw notFound('task');
  return locked;
}

function statusColumns(
  status: Task['status'],
  { member }: Caller,
  now: Date,
): Pick<TaskRow, 'status' | 'doneAt' | 'doneBy'> {
  return status === 'done'
    ? { status, doneAt: now, doneBy: member.id }
    : { status, doneAt: null, doneBy: null };
}

function assignmentPushes(event: HostedEvent, { member }: Caller, assigned: Task[]): Push[] {
  return assigned.flatMap(({ id, title, assigneeId, dueDate }) =>
    assigneeId && assigneeId !== member.id
      ? {
          memberId: assigneeId,
          title: `You were assigned: ${title}`,
          body: joinDetails(event.title, dueDate && `Due ${formatDay(dueDate)}`),
          ref: { type: 'assigned', subject: 'task', id, eventId: event.id },
        }
      : [],
  );
}

export async function createTask(work: Work, caller: Caller, eventId: string, task: NewTask): Promise<Task> {
  const { tx, now } = work;
  const event = await lockEvent(tx, eventId, 'share');
  const read = (id: string): Promise<Task[]> => readTasks(tx, event.org.timezone, eq(tasks.id, id));

  const taskId = await createOnce(
    tx,
    { table: tasks, id: task.id, parent: eq(tasks.eventId, eventId) },
    async (id) => {
      await requireRoom(tx, eventId, 'tasks');
      await requireReferences(tx, event, task);
      await tx
        .insert(tasks)
        .values({ ...task, ...statusColumns(task.status ?? 'todo', caller, now), id, eventId });
      if (task.assigneeId) await work.push.send(work, assignmentPushes(event, caller, await read(id)));
    },
  );
  return found(await read(taskId), 'task');
}

/** Writes only the fields that are given, so that two people's changes to one task both hold. */
export async function changeTasks(
  work: Work,
  caller: Caller,
  eventId: string,
  taskIds: string[],
  changes: TaskChanges,
): Promise<Task[]> {
  const { tx, now } = work;
  const event = await lockEvent(tx, eventId, 'share');
  const before = await lockTasks(tx, eventId, taskIds);
  if (!before.every((task) => canChangeTask(caller.member, task, changes))) {
    throw forbidden('As a viewer, you can only complete and reopen your own tasks.');
  }
  await requireReferences(tx, event, changes);

  const chosen = isAmong(tasks.id, taskIds);
  const { status, ...fields } = changes;
  if (hasChanges(fields)) await tx.update(tasks).set(fields).where(chosen);
  // A task that is done already keeps who finished it, and when.
  if (status)
    await tx
      .update(tasks)
      .set(statusColumns(status, caller, now))
      .where(and(chosen, ne(tasks.status, status)));

  const after = await readTasks(tx, event.org.timezone, chosen);
  if (changes.assigneeId) {
    const alreadyTheirs = new Set(
      idsOf(before.filter(({ assigneeId }) => assigneeId === changes.assigneeId)),
    );
    await work.push.send(
      work,
      assignmentPushes(
        event,
        caller,
        after.filter(({ id }) => !alreadyTheirs.has(id)),
      ),
    );
  }
  return after;
}

export async function deleteTasks({ tx }: Work, eventId: string, taskIds: string[]): Promise<void> {
  await lockEvent(tx, eventId, 'share');
  await lockTasks(tx, eventId, taskIds);
  await tx.delete(tasks).where(isAmong(tasks.id, taskIds));
}
