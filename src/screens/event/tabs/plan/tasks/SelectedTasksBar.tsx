import { countOf, taskChangesSchema, type Area, type PlannedEvent, type Task } from '@bunting/core';
import { useState, type ReactNode } from 'react';
import { Button, confirm, FormSheet, showToast, SelectionBar, useForm } from '../../../../../components';
import { useChangeTasks, useDeleteTasks } from '../../../../../services/tasks.service';
import type { IdSet } from '../../../../../utils/use-id-set';
import { AreaField, AssigneeField, DueDateField } from './TaskFields';

const CHANGES = {
  assigneeId: { verb: 'Assign', Field: AssigneeField },
  dueDate: { verb: 'Date', Field: DueDateField },
  areaId: { verb: 'Move', Field: AreaField },
};
type Changeable = keyof typeof CHANGES;

interface SelectedTasksProps {
  event: PlannedEvent;
  areas: Area[];
  tasks: Task[];
  onSelect: IdSet['set'];
}

function ChangeSheet({
  event,
  areas,
  tasks,
  onSelect,
  field,
  onClose,
}: SelectedTasksProps & { field: Changeable; onClose: () => void }): ReactNode {
  const changeTasks = useChangeTasks(event.id);
  const { verb, Field } = CHANGES[field];
  const counted = countOf(tasks.length, 'task');
  const form = useForm({
    schema: taskChangesSchema,
    startingValues: { [field]: tasks[0]?.[field] },
    async save(changes) {
      const ids = tasks.map(({ id }) => id);
      await changeTasks({ ids, changes });
      onClose();
      onSelect(ids, false);
      showToast(`Changed ${counted}.`, {
        action: { label: 'Select again', onPress: () => onSelect(ids, true) },
      });
    },
  });

  return (
    <FormSheet form={form} title={`${verb} ${counted}`} submitLabel="Save" onClose={onClose}>
      <Field form={form} event={event} areas={areas} />
    </FormSheet>
  );
}

export function SelectedTasksBar({
  onDone,
  ...props
}: SelectedTasksProps & { onDone: () => void }): ReactNode {
  const { event, areas, tasks } = props;
  const deleteTasks = useDeleteTasks(event.id);
  const [field, setField] = useState<Changeable>();
  const offered = (Object.keys(CHANGES) as Changeable[]).filter(
    (name) => name !== 'areaId' || areas.length > 0,
  );

  async function askAndDelete(): Promise<void> {
    const counted = countOf(tasks.length, 'task');
    const question = {
      title: `Delete ${counted}?`,
      message: 'What you selected will be gone for the whole board.',
    };
    if (!(await confirm({ ...question, confirmLabel: `Delete ${counted}`, destroys: true }))) return;
    await deleteTasks(tasks.map(({ id }) => id));
    onDone();
  }

  return (
    <SelectionBar count={tasks.length} onDone={onDone}>
      {offered.map((name) => (
        <Button
          key={name}
          variant="link"
          label={CHANGES[name].verb}
          disabled={tasks.length === 0}
          onPress={() => setField(name)}
        />
      ))}
      <Button variant="dangerLink" label="Delete" disabled={tasks.length === 0} onPress={askAndDelete} />
      {field && <ChangeSheet {...props} field={field} onClose={() => setField(undefined)} />}
    </SelectionBar>
  );
}
