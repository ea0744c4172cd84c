import type { NewTask, Task, TaskChanges } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useBoard } from '../contexts/BoardContext';
import { api } from './client';
import { showInMyStuff } from './my-stuff.service';
import {
  useChange,
  useListChanges,
  useRemoveSeveral,
  useResource,
  withItem,
  type Change,
  type ListChanges,
} from './server-data';

const tasksPath = (eventId: string): string => `/events/${eventId}/tasks`;

const UNTOUCHED = {
  notes: '',
  assigneeId: null,
  dueDate: null,
  overdueAt: null,
  status: 'todo',
  doneAt: null,
  doneLocal: null,
  doneBy: null,
} as const;

export function useTasks(eventId: string): UseQueryResult<Task[]> {
  return useResource(tasksPath(eventId));
}

export function useTaskChanges(eventId: string): ListChanges<Task, NewTask, TaskChanges> {
  return useListChanges(tasksPath(eventId));
}

/** The task shows at once, so that the next one can be typed without waiting. */
export function useQuickAdd(eventId: string): Change<Pick<Task, 'id' | 'title' | 'areaId'>> {
  const path = tasksPath(eventId);
  return useChange((task) => api.post(path, task), {
    line: 'tasks',
    showAtOnce(task, edit) {
      edit<Task[]>(path, (tasks) => withItem<Task>(tasks, { ...UNTOUCHED, ...task, eventId }));
      return () => edit<Task[]>(path, (tasks) => tasks.filter(({ id }) => id !== task.id));
    },
  });
}

export function useSetTaskStatus(): Change<{ task: Task; status: Task['status'] }> {
  const { me, org } = useBoard();
  return useChange(({ task, status }) => api.patch(`${tasksPath(task.eventId)}/${task.id}`, { status }), {
    line: 'tasks',
    showAtOnce({ task, status }, edit) {
      function show(shown: Task): void {
        edit<Task[]>(tasksPath(task.eventId), (tasks) => withItem(tasks, shown));
        showInMyStuff(shown, org, edit);
      }
      show({ ...task, status, doneBy: me.id, doneLocal: org.today });
      return () => show(task);
    },
  });
}

export function useChangeTasks(eventId: string): Change<{ ids: string[]; changes: TaskChanges }> {
  const path = tasksPath(eventId);
  return useChange((change) => api.patch<Task[]>(path, change), {
    showResult: (changed: Task[], edit) =>
      edit<Task[]>(path, (tasks) => changed.reduce<Task[]>(withItem, tasks)),
  });
}

export function useDeleteTasks(eventId: string): Change<string[]> {
  return useRemoveSeveral(tasksPath(eventId));
}

export function usePastePlan(eventId: string): Change<{ id: string; text: string }> {
  return useChange((plan) => api.post(`${tasksPath(eventId)}/paste`, plan));
}
