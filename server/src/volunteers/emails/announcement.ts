import type { NewAnnouncement } from '@bunting/core';
import type { HostedEvent } from '../../events/lock-event';
import type { Email } from '../../mail/outbox';
import type { Work } from '../../parts';
import { notYetOver, type Shifts } from '../shifts';
import { Letter } from './letter';

export function announcementEmail(
  work: Work,
  event: HostedEvent,
  shifts: Shifts,
  { subject, body }: NewAnnouncement,
): Email {
  const letter = new Letter(work, event, shifts);
  return letter.saying({
    kind: 'announcement',
    priority: 'bulk',
    writtenByPerson: true,
    subjectLead: subject,
    about: event,
    heading: subject,
    blocks: [
      { type: 'paragraph', text: body },
      ...notYetOver(shifts, work.now).map((shift) => letter.shiftCard(shift)),
    ],
  });
}
