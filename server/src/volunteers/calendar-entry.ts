import type { CalendarEntry } from '../documents/calendar-file';
import type { HostedEvent } from '../events/lock-event';
import type { Shift } from './shifts';

export function calendarEntryOf(event: HostedEvent, shift: Shift, now: Date): CalendarEntry {
  return {
    uid: `${shift.id}@bunting`,
    sequence: shift.calendarSequence,
    stampedAt: now.toISOString(),
    startsAt: shift.spot.startsAt.toISOString(),
    endsAt: shift.spot.endsAt.toISOString(),
    summary: `${shift.spot.title} – ${event.title}`,
    location: event.location,
    description: shift.spot.instructions,
    organizer: { name: event.org.name, email: event.contact.email },
    attendee: { name: shift.name, email: shift.email },
  };
}
