// Between the event form's fields and the API's.
import {
  amountAsTyped,
  atTime,
  dateField,
  dayOf,
  ENDS_TOO_EARLY,
  newEventSchema,
  timeField,
  timeOf,
  typedAmountOrZeroField,
  type LocalSpan,
  type PlannedEvent,
} from '@bunting/core';
import { z } from 'zod';

export const timingSchema = z.object({
  date: dateField,
  from: timeField,
  until: timeField,
  /** Null for an event that ends on the day it starts. */
  lastDay: dateField.nullable(),
});

export function spanOfTiming({ date, from, until, lastDay }: z.infer<typeof timingSchema>): LocalSpan {
  return { startsLocal: atTime(date, from), endsLocal: atTime(lastDay ?? date, until) };
}

export const eventFormSchema = newEventSchema
  .pick({ title: true, location: true, description: true, contactId: true })
  .extend({ ...timingSchema.shape, budgetTotalCents: typedAmountOrZeroField })
  .refine((timing) => spanOfTiming(timing).endsLocal > spanOfTiming(timing).startsLocal, {
    path: ['until'],
    error: ENDS_TOO_EARLY,
    when: ({ value }) => timingSchema.safeParse(value).success,
  });
export type EventFormValues = z.input<typeof eventFormSchema>;

export function formValuesOf(event: PlannedEvent): EventFormValues {
  const { title, location, description, contactId, startsLocal, endsLocal } = event;
  return {
    title,
    location,
    description,
    contactId,
    date: dayOf(startsLocal),
    from: timeOf(startsLocal),
    until: timeOf(endsLocal),
    lastDay: dayOf(endsLocal) === dayOf(startsLocal) ? null : dayOf(endsLocal),
    budgetTotalCents: event.budgetTotalCents === 0 ? '' : amountAsTyped(event.budgetTotalCents),
  };
}
