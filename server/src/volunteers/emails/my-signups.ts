import type { HostedEvent } from '../../events/lock-event';
import type { Email } from '../../mail/outbox';
import type { Work } from '../../parts';
import type { Shifts } from '../shifts';
import { Letter } from './letter';

export function mySignupsEmail(work: Work, event: HostedEvent, shifts: Shifts): Email {
  const letter = new Letter(work, event, shifts);
  const { words } = letter;
  return letter.saying({
    kind: 'my_signups',
    priority: 'awaited',
    subjectLead: words.mine.title,
    heading: words.mine.title,
    blocks: [
      { type: 'paragraph', text: words.emails.mySignups(event.title) },
      ...shifts.map((shift) => letter.shiftCard(shift)),
    ],
  });
}
