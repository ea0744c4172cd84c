import {
  countOf,
  formatDuration,
  isPast,
  moveBetween,
  type EventChanges,
  type PlannedEvent,
} from '@bunting/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { CheckRow, FormSheet, Notice, useForm } from '../../../components';
import { useOpenEvent } from '../../../navigation/use-open-event';
import { fetchEvent, previewEdit, useEditEvent, useRepeatEvent } from '../../../services/events.service';
import { useNewId } from '../../../utils/use-new-id';
import { useNow } from '../../../utils/use-now';
import { eventFormSchema, formValuesOf, spanOfTiming, timingSchema } from './event-form';
import { askPostponeOrRepeat, confirmEdit } from './event-questions';
import { EventFields } from './EventFields';

interface EditEventSheetProps {
  event: PlannedEvent;
  onClose: () => void;
}

function direction(change: number): string {
  return change > 0 ? 'later' : 'earlier';
}

export function EditEventSheet({ event, onClose }: EditEventSheetProps): ReactNode {
  const editEvent = useEditEvent();
  const repeatEvent = useRepeatEvent(event.id);
  const openEvent = useOpenEvent();
  const copyId = useNewId();
  const hasEnded = isPast(event, useNow());
  const [moveDueDates, setMoveDueDates] = useState(true);
  const [moveSpotTimes, setMoveSpotTimes] = useState(true);

  const form = useForm({
    schema: eventFormSchema,
    startingValues: formValuesOf(event),
    async save(values, changed) {
      const isRetimed = Object.keys(timingSchema.shape).some((field) => field in changed);
      // On top of the event as it is now, or a new end time would undo someone else's new date.
      const span = isRetimed
        ? spanOfTiming({ ...formValuesOf(await fetchEvent(event.id)), ...changed })
        : undefined;
      const changes: EventChanges = { ...changed, ...span, moveDueDates, moveSpotTimes };
      const intent = hasEnded && changed.date ? await askPostponeOrRepeat(event) : 'postpone';

      if (intent === 'repeat') {
        await repeatEvent({ id: copyId, date: values.date, title: values.title, changes });
        onClose();
        openEvent(copyId);
      } else if (intent && (await confirmEdit(await previewEdit(event.id, changes), span))) {
        await editEvent({ id: event.id, changes });
        onClose();
      }
    },
  });

  const timing = timingSchema.safeParse(useWatch({ control: form.control })).data;
  const { days, minutes } = moveBetween(event, timing ? spanOfTiming(timing) : event);
  const hasSpots = event.tally.placesNeeded > 0;
  const byDays = `${countOf(Math.abs(days), 'day')} ${direction(days)}`;

  return (
    <FormSheet form={form} title="Edit event" submitLabel="Save" onClose={onClose}>
      <EventFields form={form}>
        {days !== 0 && hasSpots && (
          <Notice text={`Every volunteer spot moves ${byDays}, and keeps its signups.`} />
        )}
        {days !== 0 && event.tally.tasksDone < event.tally.tasks && (
          <CheckRow
            label={`Move open tasks' due dates ${byDays}`}
            checked={moveDueDates}
            onChange={setMoveDueDates}
          />
        )}
        {minutes !== 0 && hasSpots && (
          <CheckRow
            label={`Start every spot ${formatDuration(Math.abs(minutes))} ${direction(minutes)}`}
            checked={moveSpotTimes}
            onChange={setMoveSpotTimes}
          />
        )}
      </EventFields>
    </FormSheet>
  );
}
