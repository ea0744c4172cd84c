import type { MyStuff, MyTask, Organization, Task } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useBoard } from '../contexts/BoardContext';
import { useResource, withItem, type EditCache } from './server-data';

const myStuffPath = (orgId: string): string => `/orgs/${orgId}/my-stuff`;

export function useMyStuff(): UseQueryResult<MyStuff> {
  return useResource(myStuffPath(useBoard().org.id));
}

function byDueDate({ dueDate: one }: Task, { dueDate: other }: Task): number {
  return one && other ? one.localeCompare(other) : Number(!one) - Number(!other);
}

/** A ticked task shows as done until the next read drops it, and Undo puts it back in its place. */
export function showInMyStuff(task: Task, org: Organization, edit: EditCache): void {
  if (task.assigneeId !== org.memberId) return;
  edit<MyStuff>(myStuffPath(org.id), (stuff) => {
    const eventTitle = stuff.tasks.find(({ eventId }) => eventId === task.eventId)?.eventTitle ?? '';
    return { ...stuff, tasks: withItem<MyTask>(stuff.tasks, { eventTitle, ...task }).sort(byDueDate) };
  });
}
