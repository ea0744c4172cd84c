import { ROLE_DESCRIPTIONS, type Member } from '@bunting/core';
import type { Caller } from '../auth/guard';
import type { EmailContent } from '../mail/content';

export function invitationEmail(
  publicUrl: string,
  { member: inviter, org }: Caller,
  invited: Member,
): EmailContent {
  const role = ROLE_DESCRIPTIONS[invited.role];
  return {
    senderName: org.name,
    recipientName: invited.name,
    replyTo: { name: inviter.name, address: inviter.email },
    language: 'en',
    subject: `${inviter.name} invited you to ${org.name} on Bunting`,
    heading: `Join the board of ${org.name}`,
    blocks: [
      {
        type: 'paragraph',
        text: `${inviter.name} invited you to Bunting, where the board plans its events.`,
      },
      { type: 'card', title: `Your role: ${role.label}`, lines: [role.summary] },
      {
        type: 'button',
        label: 'Sign in to Bunting',
        url: `${publicUrl}/app/sign-in?email=${encodeURIComponent(invited.email)}`,
      },
    ],
    footer: `Sign in with ${invited.email}. We email you a code, so there is no password to remember.`,
  };
}
