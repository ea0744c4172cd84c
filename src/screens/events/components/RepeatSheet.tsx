import { dateField, dayOf, formatDay, suggestRepeatDay, titleField, type PlannedEvent } from '@bunting/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet, MomentField, Notice, TextField, useForm } from '../../../components';
import { useBoard } from '../../../contexts/BoardContext';
import { useOpenEvent } from '../../../navigation/use-open-event';
import { useRepeatEvent } from '../../../services/events.service';
import { useNewId } from '../../../utils/use-new-id';

interface RepeatSheetProps {
  event: PlannedEvent;
  onClose: () => void;
}

const formSchema = z.object({ title: titleField, date: dateField });

export function RepeatSheet({ event, onClose }: RepeatSheetProps): ReactNode {
  const { org } = useBoard();
  const id = useNewId();
  const repeatEvent = useRepeatEvent(event.id);
  const openEvent = useOpenEvent();
  const form = useForm({
    schema: formSchema,
    startingValues: { title: event.title, date: suggestRepeatDay(dayOf(event.startsLocal), org.today) },
    async save(repeat) {
      await repeatEvent({ ...repeat, id });
      onClose();
      openEvent(id);
    },
  });

  return (
    <FormSheet form={form} title="Repeat event" submitLabel="Create the copy" onClose={onClose}>
      <TextField form={form} name="title" label="Title" />
      <MomentField
        form={form}
        name="date"
        label="New date"
        mode="date"
        hint={`The original is on ${formatDay(event.startsLocal, 'longWithYear')}.`}
      />
      <Notice text="The copy gets the areas, tasks, volunteer spots, shopping list and budget, moved to the new date. Nobody is assigned or signed up yet." />
    </FormSheet>
  );
}
