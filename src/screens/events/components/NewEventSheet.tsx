import type { ReactNode } from 'react';
import { FormSheet, useForm } from '../../../components';
import { useBoard } from '../../../contexts/BoardContext';
import { useOpenEvent } from '../../../navigation/use-open-event';
import { useCreateEvent } from '../../../services/events.service';
import { useNewId } from '../../../utils/use-new-id';
import { eventFormSchema, spanOfTiming } from './event-form';
import { EventFields } from './EventFields';

interface NewEventSheetProps {
  onClose: () => void;
}

export function NewEventSheet({ onClose }: NewEventSheetProps): ReactNode {
  const { me } = useBoard();
  const id = useNewId();
  const createEvent = useCreateEvent();
  const openEvent = useOpenEvent();
  const form = useForm({
    schema: eventFormSchema,
    startingValues: {
      title: '',
      date: '',
      from: '17:00',
      until: '19:00',
      lastDay: null,
      location: '',
      description: '',
      budgetTotalCents: '',
      contactId: me.id,
    },
    async save(event) {
      await createEvent({ ...event, ...spanOfTiming(event), id });
      onClose();
      openEvent(id);
    },
  });

  return (
    <FormSheet form={form} title="New event" submitLabel="Create event" onClose={onClose}>
      <EventFields form={form} />
    </FormSheet>
  );
}
