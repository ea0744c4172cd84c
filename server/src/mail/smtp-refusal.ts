import { z } from 'zod';

const permanentAtRecipient = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
  response: z.string(),
});

const NO_SUCH_MAILBOX = /\b5\.1\.[1236]\b/;

// Many servers hold back their verdict on us until the recipient is named: on the login, the sender or a quota.
const OUR_OWN_FAULT =
  /^53[05]|\b5\.(7\.\d+|4\.5|1\.[78])\b|quota|limit|exceed|too many|relay|authenticat|sender/i;

/** Whether the mail server turned down this very recipient for good. Anything else is worth another try. */
export function isRecipientRefused(error: unknown, recipient: string): boolean {
  const answer = permanentAtRecipient.safeParse(error).data?.response.replaceAll(recipient, '');
  return answer !== undefined && (NO_SUCH_MAILBOX.test(answer) || !OUR_OWN_FAULT.test(answer));
}
