import { newAreaSchema, type Area } from '@bunting/core';
import type { ReactNode } from 'react';
import { ChoiceField, choicesOf, FormSheet, TextField, useForm } from '../../../../../components';
import { useAreaChanges } from '../../../../../services/areas.service';
import { usePeople } from '../../../../../services/members.service';
import { NO_AREA } from '../plan-rows';

interface EditAreaSheetProps {
  area: Area;
  onClose: () => void;
}

export function EditAreaSheet({
  area: { id, eventId, name, leadId },
  onClose,
}: EditAreaSheetProps): ReactNode {
  const people = usePeople();
  const { update, remove } = useAreaChanges(eventId);
  const form = useForm({
    schema: newAreaSchema,
    startingValues: { name, leadId },
    save: (_area, changes) => update({ id, changes }).then(onClose),
  });
  const removal = {
    label: 'Delete area',
    title: `Delete ${name}?`,
    message: `Only the area goes. Its tasks and volunteer spots stay, under "${NO_AREA.name}".`,
    run: () => remove(id),
  };

  return (
    <FormSheet form={form} title="Edit area" submitLabel="Save" removal={removal} onClose={onClose}>
      <TextField form={form} name="name" label="Name" submits />
      <ChoiceField form={form} name="leadId" label="Lead" choices={choicesOf(people.current, 'Nobody')} />
    </FormSheet>
  );
}
