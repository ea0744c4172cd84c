import { SIGN_IN_CODE, type PendingGroup } from '@bunting/core';
import type { EmailContent } from '../mail/content';

export function codeEmail(code: string, group: PendingGroup | undefined): EmailContent {
  const purpose = group ? `start ${group.name}` : 'sign in';
  return {
    senderName: 'Bunting',
    language: 'en',
    subject: `Your Bunting code to ${purpose}`,
    heading: 'Here is your code',
    blocks: [
      { type: 'code', text: code },
      {
        type: 'paragraph',
        text: `Enter it in Bunting to ${purpose}. It works once, within ${SIGN_IN_CODE.minutes} minutes.`,
      },
    ],
    footer: "If you didn't ask for this code, ignore this email. Nothing happens without it.",
  };
}
