import { ENDS_TOO_EARLY, minutesBetween, moveSpan, type LocalSpan, type Move } from '@bunting/core';
import { addMinutes } from 'date-fns/addMinutes';
import { invalidField } from '../http/refusal';
import { toInstant, toLocal, toLocalSpan, type Span } from './zones';

/** The instants of a wall-clock span. One that starts in the hour the clocks skip keeps its length. */
export function toSpan({ startsLocal, endsLocal }: LocalSpan, zone: string): Span {
  const minutes = minutesBetween(startsLocal, endsLocal);
  if (minutes <= 0) throw invalidField('endsLocal', ENDS_TOO_EARLY);
  const startsAt = toInstant(startsLocal, zone);
  const startWasSkipped = toLocal(startsAt, zone) !== startsLocal;
  return { startsAt, endsAt: startWasSkipped ? addMinutes(startsAt, minutes) : toInstant(endsLocal, zone) };
}

/** Moves by the wall clock, so that 10:00 is still 10:00 after the clocks have changed. */
export function spanAfter(span: Span, move: Move, zone: string): Span {
  return toSpan(moveSpan(toLocalSpan(span, zone), move), zone);
}

export function overlap(one: Span, other: Span): boolean {
  return one.startsAt < other.endsAt && other.startsAt < one.endsAt;
}
