import { countOf, formatDay, formatWhen } from '@bunting/core';
import type { HostedEvent } from '../../events/lock-event';
import { signupUrl } from '../../events/signup-link';
import type { EmailBlock } from '../../mail/content';
import type { Email } from '../../mail/outbox';
import type { Work } from '../../parts';
import { toLocalSpan } from '../../time/zones';
import type { Shift } from '../shifts';

const LAST_FOR_NOW: EmailBlock = {
  type: 'paragraph',
  text: "Many people have dropped out in the last hour, so we'll pause these emails. Bunting shows which spots need people.",
};

export function dropOutEmail(
  { publicUrl }: Work,
  event: HostedEvent,
  { name, places, spot }: Shift,
  { isLastForNow }: { isLastForNow: boolean },
): Email {
  const local = toLocalSpan(spot, event.org.timezone);
  return {
    kind: 'late_drop_out',
    priority: 'ordinary',
    recipient: event.contact.email,
    orgId: event.orgId,
    topic: event.id,
    content: {
      senderName: event.org.name,
      recipientName: event.contact.name,
      language: 'en',
      subject: `${spot.title} needs someone: ${event.title}, ${formatDay(local.startsLocal)}`,
      heading: `${spot.title} needs someone`,
      blocks: [
        {
          type: 'paragraph',
          text: `${name} just gave up this shift, which leaves ${countOf(places, 'place')} to fill at ${event.title}.`,
        },
        {
          type: 'card',
          title: spot.title,
          lines: [formatWhen(local)],
          links: [{ label: 'The signup link, to pass on', url: signupUrl(publicUrl, event.signupSlug) }],
        },
        ...(isLastForNow ? [LAST_FOR_NOW] : []),
        { type: 'button', label: 'See who is coming', url: `${publicUrl}/app/events/${event.id}/volunteers` },
      ],
      footer: "You get this because you are the event's contact.",
    },
  };
}
