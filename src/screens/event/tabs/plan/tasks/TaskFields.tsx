// The fields that one task's sheet and the sheet for several tasks share.
import { dayOf, plusDays, type Area, type PlannedEvent, type taskChangesSchema } from '@bunting/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { z } from 'zod';
import { Chips, ChoiceField, choicesOf, MomentField, Stack, type Form } from '../../../../../components';
import { usePeople } from '../../../../../services/members.service';
import { NO_AREA } from '../plan-rows';

export interface TaskFieldProps {
  form: Form<z.input<typeof taskChangesSchema>>;
  event: PlannedEvent;
  areas: Area[];
}

const DAYS_BEFORE = { 'A week before': 7, 'Day before': 1, 'Event day': 0 };

export function AreaField({ form, areas }: TaskFieldProps): ReactNode {
  return (
    areas.length > 0 && (
      <ChoiceField form={form} name="areaId" label="Area" choices={choicesOf(areas, NO_AREA.name)} />
    )
  );
}

export function AssigneeField({ form }: TaskFieldProps): ReactNode {
  return (
    <ChoiceField
      form={form}
      name="assigneeId"
      label="Assigned to"
      choices={choicesOf(usePeople().current, 'Nobody')}
    />
  );
}

export function DueDateField({ form, event }: TaskFieldProps): ReactNode {
  const { field } = useController({ control: form.control, name: 'dueDate' });
  const shortcuts = Object.entries(DAYS_BEFORE).map(([label, days]) => ({
    label,
    value: plusDays(dayOf(event.startsLocal), -days),
  }));
  return (
    <Stack gap="xs">
      <MomentField form={form} name="dueDate" label="Due date" mode="date" optional />
      <Chips
        label="Counted from the event"
        choices={shortcuts}
        value={field.value}
        onChange={field.onChange}
      />
    </Stack>
  );
}
