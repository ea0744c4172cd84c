import { countOf, headlineOf } from '@bunting/core';
import type { Caller } from '../auth/guard';
import type { NotificationRow } from '../db/schema';
import type { EmailBlock, EmailLink } from '../mail/content';
import type { Email } from '../mail/outbox';

/** Gmail cuts an email off at about 100 KB. */
const MOST_IN_ONE_EMAIL = 100;

function linkTo(appUrl: string, { subject, eventId, refId }: NotificationRow): EmailLink {
  const eventUrl = `${appUrl}/events/${eventId}`;
  return {
    task: { label: 'Open the task', url: `${eventUrl}/plan?taskId=${refId}` },
    shopping_item: { label: 'Open the shopping list', url: `${eventUrl}/shopping` },
    event: { label: 'Open the event', url: `${eventUrl}/plan` },
  }[subject];
}

export function notificationEmail(
  publicUrl: string,
  { member, org }: Caller,
  waiting: [NotificationRow, ...NotificationRow[]],
): Email {
  const appUrl = `${publicUrl}/app`;
  const cards = waiting.slice(0, MOST_IN_ONE_EMAIL).map((notification): EmailBlock => ({
    type: 'card',
    title: notification.title,
    lines: [notification.body],
    links: [linkTo(appUrl, notification)],
  }));
  const whyByEmail = member.pushToken
    ? "This came by email because you didn't have Bunting open."
    : `Your board plans its events in Bunting. Sign in there with ${member.email}.`;

  return {
    kind: 'notifications',
    recipient: member.email,
    priority: 'ordinary',
    orgId: org.id,
    content: {
      senderName: org.name,
      recipientName: member.name,
      language: 'en',
      subject: headlineOf(waiting),
      heading: `${countOf(waiting.length, 'update')} for you`,
      blocks: [
        ...cards,
        { type: 'button', label: 'See all notifications', url: `${appUrl}/notifications?orgId=${org.id}` },
      ],
      footer: `${whyByEmail} To turn these emails off, go to More, then Notification settings.`,
    },
  };
}
