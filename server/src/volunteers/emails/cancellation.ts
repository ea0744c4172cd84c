import type { HostedEvent } from '../../events/lock-event';
import { signupUrl } from '../../events/signup-link';
import type { EmailBlock } from '../../mail/content';
import type { Email } from '../../mail/outbox';
import type { Work } from '../../parts';
import { calendarEntryOf } from '../calendar-entry';
import { knowsSignupLink, type Shifts } from '../shifts';
import { Letter } from './letter';

export type CancellationCause = 'volunteer' | 'organizer' | 'spotDeleted' | 'eventDeleted';

export function cancellationEmail(
  work: Work,
  event: HostedEvent,
  shifts: Shifts,
  cause: CancellationCause,
): Email {
  const letter = new Letter(work, event, shifts);
  const words = letter.words.emails.cancellation;
  const blocks: EmailBlock[] = [
    { type: 'paragraph', text: words.because[cause](event.title) },
    ...shifts.map(({ spot }): EmailBlock => ({ type: 'card', title: spot.title, lines: letter.when(spot) })),
  ];
  const mayPickAgain =
    (cause === 'volunteer' || cause === 'spotDeleted') && knowsSignupLink(shifts[0], event);
  if (mayPickAgain && event.signupsOpen) {
    blocks.push({
      type: 'button',
      label: letter.words.mine.seeOpenSpots,
      url: signupUrl(work.publicUrl, event.signupSlug),
    });
  }

  const isWholeEvent = cause === 'eventDeleted';
  return letter.saying({
    kind: 'cancellation',
    priority: 'ordinary',
    subjectLead: isWholeEvent ? words.eventSubject : words.shiftSubject,
    heading: isWholeEvent ? words.eventHeading(event.title) : words.shiftHeading,
    blocks,
    calendar: {
      method: 'CANCEL',
      entries: shifts.map((shift) =>
        calendarEntryOf(event, { ...shift, calendarSequence: shift.calendarSequence + 1 }, work.now),
      ),
    },
  });
}
