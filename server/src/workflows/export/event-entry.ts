import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import type { EventRow } from '../../db/schema';
import type { CalendarEntry } from '../../documents/calendar-file';

export function eventEntry(event: EventRow, now: Date): CalendarEntry {
  return {
    uid: `${event.id}@bunting`,
    // A later download is always the newer word, so the clock serves as the revision.
    sequence: millisecondsToMinutes(now.getTime()),
    stampedAt: now.toISOString(),
    startsAt: event.startsAt.toISOString(),
    endsAt: event.endsAt.toISOString(),
    summary: event.title,
    location: event.location,
    description: event.description,
  };
}
