import { ENDS_TOO_EARLY, minutesBetween, type LocalSpan } from '@bunting/core';
import { addMinutes } from 'date-fns/addMinutes';
import { invalidField } from '../http/refusal';
import { toInstant, toLocal, type Span } from './zones';

/** The instants of a wall-clock span. One that starts in the hour the clocks skip keeps its length. */
export function toSpan({ startsLocal, endsLocal }: LocalSpan, zone: string): Span {
  const minutes = minutesBetween(startsLocal, endsLocal);
  if (minutes <= 0) throw invalidField('endsLocal', ENDS_TOO_EARLY);
  const startsAt = toInstant(startsLocal, zone);
  const startWasSkipped = toLocal(startsAt, zone) !== startsLocal;
  return { startsAt, endsAt: startWasSkipped ? addMinutes(startsAt, minutes) : toInstant(endsLocal, zone) };
}
