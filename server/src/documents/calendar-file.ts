// The one builder of iCalendar text, for attachments and downloads.
import ical, { ICalAttendeeStatus, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';

interface Person {
  name: string;
  email: string;
}

/** Entries get shared and forwarded, so none may hold a private link. */
export interface CalendarEntry {
  uid: string;
  /** Rises at each change, so that a calendar replaces its copy. */
  sequence: number;
  stampedAt: string;
  startsAt: string;
  endsAt: string;
  summary: string;
  location: string;
  description: string;
  organizer?: Person;
  attendee?: Person;
}

export type CalendarMethod = 'REQUEST' | 'CANCEL' | 'PUBLISH';

export function calendarMime(method: CalendarMethod): string {
  return `text/calendar; charset=utf-8; method=${method}`;
}

/** iCalendar has no way to write a double quote in a name. */
function quotable({ name, email }: Person): Person {
  return { name: name.replaceAll('"', "'"), email };
}

/** Times are written in UTC, which every calendar shows rightly in its own zone. */
export function calendarFile(method: CalendarMethod, entries: CalendarEntry[]): string {
  const calendar = ical({
    prodId: '//Bunting//Bunting//EN',
    method: ICalCalendarMethod[method],
    events: entries.map(({ organizer, attendee, ...entry }) => ({
      id: entry.uid,
      sequence: entry.sequence,
      stamp: new Date(entry.stampedAt),
      start: new Date(entry.startsAt),
      end: new Date(entry.endsAt),
      summary: entry.summary,
      location: entry.location || null,
      description: entry.description || null,
      status: method === 'CANCEL' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      organizer: organizer && quotable(organizer),
      attendees:
        attendee && method !== 'PUBLISH'
          ? [{ ...quotable(attendee), rsvp: false, status: ICalAttendeeStatus.ACCEPTED }]
          : [],
    })),
  });
  return `${calendar.toString()}\r\n`;
}
