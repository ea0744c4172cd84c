import {
  canChangeTask,
  isOverdue,
  taskChangesSchema,
  type Area,
  type PlannedEvent,
  type Task,
} from '@bunting/core';
import type { ReactNode } from 'react';
import {
  Avatar,
  Button,
  ChoiceField,
  FormSheet,
  ListRow,
  Sheet,
  Tag,
  Text,
  TextField,
  useForm,
} from '../../../../../components';
import { useBoard } from '../../../../../contexts/BoardContext';
import { usePeople } from '../../../../../services/members.service';
import { useTaskChanges } from '../../../../../services/tasks.service';
import { useNewId } from '../../../../../utils/use-new-id';
import { useNow } from '../../../../../utils/use-now';
import { taskDetail } from './task-detail';
import { AreaField, AssigneeField, DueDateField } from './TaskFields';
import { useCompleteTask } from './use-complete-task';

interface TaskSheetProps {
  event: PlannedEvent;
  areas: Area[];
  /** Missing for a new one. */
  task?: Task;
  onClose: () => void;
}

const BLANK = {
  title: '',
  notes: '',
  areaId: null,
  assigneeId: null,
  dueDate: null,
  status: 'todo',
} as const;

const STATUSES = [
  { value: 'todo', label: 'To do' },
  { value: 'done', label: 'Done' },
];

function EditableTask({ event, areas, task, onClose }: TaskSheetProps): ReactNode {
  const id = useNewId();
  const { add, update, remove } = useTaskChanges(event.id);
  const { title, notes, areaId, assigneeId, dueDate, status } = task ?? BLANK;
  const form = useForm({
    schema: taskChangesSchema,
    startingValues: { title, notes, areaId, assigneeId, dueDate, status },
    save: (values, changes) =>
      (task ? update({ id: task.id, changes }) : add({ title, ...values, id })).then(onClose),
  });
  const removal = task && {
    label: 'Delete task',
    title: 'Delete this task?',
    message: `"${task.title}" will be gone for the whole board.`,
    run: () => remove(task.id),
  };
  const fieldProps = { form, event, areas };

  return (
    <FormSheet
      form={form}
      title={task ? 'Edit task' : 'New task'}
      submitLabel={task ? 'Save' : 'Add task'}
      removal={removal}
      onClose={onClose}
    >
      <TextField form={form} name="title" label="Title" submits />
      {task && <ChoiceField form={form} name="status" label="Status" choices={STATUSES} />}
      <AreaField {...fieldProps} />
      <AssigneeField {...fieldProps} />
      <DueDateField {...fieldProps} />
      <TextField form={form} name="notes" label="Notes" kind="paragraphs" />
    </FormSheet>
  );
}

function TaskFacts({ areas, task, onClose }: TaskSheetProps & { task: Task }): ReactNode {
  const { org, me } = useBoard();
  const people = usePeople();
  const complete = useCompleteTask();
  const assignee = people.find(task.assigneeId);
  const area = areas.find(({ id }) => id === task.areaId);
  const isDone = task.status === 'done';

  function toggle(): void {
    onClose();
    complete(task, !isDone);
  }

  return (
    <Sheet title={task.title} onClose={onClose}>
      <ListRow
        flat
        leading={<Avatar name={assignee?.name} size={40} />}
        title={assignee?.name ?? 'Not assigned yet'}
        detail={taskDetail(task, org.today, people) ?? 'No due date'}
        tags={
          <>
            {isOverdue(task, useNow()) && <Tag tone="danger" label="Overdue" />}
            {area && <Tag tone="action" label={area.name} />}
          </>
        }
      />
      {task.notes ? <Text selectable>{task.notes}</Text> : null}
      {canChangeTask(me, task, { status: 'done' }) && (
        <Button
          variant={isDone ? 'soft' : 'primary'}
          label={isDone ? 'Reopen' : 'Mark as done'}
          onPress={toggle}
        />
      )}
    </Sheet>
  );
}

/** A form for those who may edit, and the facts for those who may not. */
export function TaskSheet({ task, ...props }: TaskSheetProps): ReactNode {
  const { canEdit } = useBoard();
  return task && !canEdit ? <TaskFacts {...props} task={task} /> : <EditableTask {...props} task={task} />;
}
