import { formatDayFrom, type Task } from '@bunting/core';
import type { People } from '../../../../../services/members.service';

/** "Due tomorrow", or "Done Oct 4 by Jordan Miles". */
export function taskDetail(task: Task, today: string, people: People): string | undefined {
  if (task.status === 'todo') return task.dueDate ? `Due ${formatDayFrom(today, task.dueDate)}` : undefined;
  const finisher = people.find(task.doneBy);
  return ['Done', task.doneLocal && formatDayFrom(today, task.doneLocal), finisher && `by ${finisher.name}`]
    .filter(Boolean)
    .join(' ');
}
