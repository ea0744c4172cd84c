import { formatDay } from '@bunting/core';
import { max } from 'date-fns/max';
import type { HostedEvent } from '../../events/lock-event';
import type { Email } from '../../mail/outbox';
import type { Work } from '../../parts';
import { dayIn } from '../../time/zones';
import type { Shifts } from '../shifts';
import { Letter } from './letter';

/** It names the date and never says "tomorrow", so that it is still true when it goes out late. */
export function reminderEmail(work: Work, event: HostedEvent, shifts: Shifts): Email {
  const letter = new Letter(work, event, shifts);
  const words = letter.words.emails.reminder;
  const email = letter.saying({
    kind: 'reminder',
    priority: 'ordinary',
    subjectLead: words.subject,
    heading: words.heading(
      formatDay(dayIn(shifts[0].spot.startsAt, event.org.timezone), 'long', letter.language),
    ),
    blocks: [
      { type: 'paragraph', text: words.intro(event.title) },
      ...shifts.map((shift) => letter.shiftCard(shift)),
    ],
  });
  return { ...email, expiresAt: max(shifts.map(({ spot }) => spot.startsAt)) };
}
