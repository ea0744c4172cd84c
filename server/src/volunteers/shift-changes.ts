// What counts as a change that a volunteer must hear of.
import type { HostedEvent } from '../events/lock-event';
import type { Span } from '../time/zones';
import type { Shift } from './shifts';

export interface Change<Thing> {
  before: Thing;
  after: Thing;
}

export interface ShiftChanges {
  event: Change<HostedEvent>;
  shifts: Change<Shift>[];
}

export function wasRetimed({ before, after }: Change<Span>): boolean {
  return (
    before.startsAt.getTime() !== after.startsAt.getTime() ||
    before.endsAt.getTime() !== after.endsAt.getTime()
  );
}

export function wasRelocated({ before, after }: Change<HostedEvent>): boolean {
  return before.location !== after.location;
}

export function spotOf({ before, after }: Change<Shift>): Change<Shift['spot']> {
  return { before: before.spot, after: after.spot };
}

export function shiftMoved(shift: Change<Shift>): boolean {
  return shift.before.spotId !== shift.after.spotId || wasRetimed(spotOf(shift));
}

/** The shifts that changed, or whose event did, where the old or the new time lies ahead. */
export function shiftsToTell({ event, shifts }: ShiftChanges, now: Date): Change<Shift>[] {
  const liesAhead = ({ before, after }: Change<Span>): boolean => before.endsAt > now || after.endsAt > now;
  const eventChanged = wasRetimed(event) || wasRelocated(event);
  if (eventChanged && liesAhead(event)) return shifts;
  return shifts.filter((shift) => (eventChanged || shiftMoved(shift)) && liesAhead(spotOf(shift)));
}
