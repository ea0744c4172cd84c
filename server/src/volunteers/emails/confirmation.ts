import { formatDay } from '@bunting/core';
import type { HostedEvent } from '../../events/lock-event';
import type { Email } from '../../mail/outbox';
import type { Work } from '../../parts';
import { calendarEntryOf } from '../calendar-entry';
import { nextReminderDay } from '../reminders/timing';
import type { Shifts } from '../shifts';
import { Letter } from './letter';

export function confirmationEmail(work: Work, event: HostedEvent, shifts: Shifts): Email {
  const letter = new Letter(work, event, shifts);
  const { words, language } = letter;
  const [{ name, confirmationEmailId }] = shifts;
  const reminderDay = nextReminderDay(shifts, event.org.timezone, work.now);
  const promise = reminderDay && words.mine.reminderOn(formatDay(reminderDay, 'long', language));

  const email = letter.saying({
    kind: 'confirmation',
    priority: 'awaited',
    subjectLead: words.emails.confirmation.subject,
    heading: words.mine.signedUp(name),
    blocks: [
      {
        type: 'paragraph',
        text: [words.emails.confirmation.thanks(event.title), promise].filter(Boolean).join(' '),
      },
      ...shifts.map((shift) => letter.shiftCard(shift)),
    ],
    calendar: { method: 'REQUEST', entries: shifts.map((shift) => calendarEntryOf(event, shift, work.now)) },
  });
  return { ...email, id: confirmationEmailId };
}
