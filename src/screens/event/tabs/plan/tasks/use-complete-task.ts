import type { Task } from '@bunting/core';
import { useCallback } from 'react';
import { attempt, hideToast, showToast } from '../../../../../components';
import { useSetTaskStatus } from '../../../../../services/tasks.service';

export type CompleteTask = (task: Task, isDone: boolean) => void;

/** Ticks a task at once and offers Undo. If the server refuses, the tick is taken back with its message. */
export function useCompleteTask(): CompleteTask {
  const setStatus = useSetTaskStatus();
  return useCallback(
    (task, isDone) => {
      attempt(() => setStatus({ task, status: isDone ? 'done' : 'todo' }));
      if (!isDone) return hideToast();
      const undo = (): Promise<unknown> => setStatus({ task: { ...task, status: 'done' }, status: 'todo' });
      showToast(`Done: ${task.title}`, { action: { label: 'Undo', onPress: undo } });
    },
    [setStatus],
  );
}
