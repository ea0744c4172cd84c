import { canChangeTask, isOverdue, joinDetails, type Task } from '@bunting/core';
import { memo, type ReactNode } from 'react';
import { Avatar, Checkbox, ListRow, SwipeToAct, Tag } from '../../../../../components';
import { useBoard } from '../../../../../contexts/BoardContext';
import type { People } from '../../../../../services/members.service';
import type { IdSet } from '../../../../../utils/use-id-set';
import { taskDetail } from './task-detail';
import type { CompleteTask } from './use-complete-task';

interface TaskRowProps {
  task: Task;
  /** For a list of one's own tasks, which names each one's event in place of its assignee. */
  eventTitle?: string;
  people: People;
  now: number;
  onOpen: (taskId: string) => void;
  onComplete: CompleteTask;
  isSelected: boolean;
  /** Given while tasks are being selected. */
  onSelect?: IdSet['set'];
}

export const TaskRow = memo(function TaskRow({
  task,
  eventTitle,
  people,
  now,
  onOpen,
  onComplete,
  isSelected,
  onSelect,
}: TaskRowProps): ReactNode {
  const { org, me } = useBoard();
  const isDone = task.status === 'done';
  const isLate = isOverdue(task, now);
  const look = {
    title: task.title,
    detail: joinDetails(taskDetail(task, org.today, people), eventTitle),
    done: isDone,
    stripe: isLate ? ('danger' as const) : undefined,
    tags: isLate && <Tag tone="danger" label="Overdue" />,
    trailing: eventTitle === undefined && <Avatar name={people.find(task.assigneeId)?.name} />,
  };

  if (onSelect) {
    const select = (): void => onSelect([task.id], !isSelected);
    return (
      <ListRow
        {...look}
        onPress={select}
        control={
          <Checkbox meaning="chosen" label={`Select ${task.title}`} checked={isSelected} onChange={select} />
        }
      />
    );
  }

  const toggle = canChangeTask(me, task, { status: 'done' }) ? () => onComplete(task, !isDone) : undefined;
  const row = (isSliding: boolean): ReactNode => (
    <ListRow
      {...look}
      onPress={() => isSliding || onOpen(task.id)}
      control={<Checkbox label={task.title} checked={isDone} onChange={toggle} />}
    />
  );
  if (!toggle) return row(false);
  return (
    <SwipeToAct label={isDone ? 'Reopen' : 'Complete'} onSwipe={toggle}>
      {row}
    </SwipeToAct>
  );
});
