import { z } from 'zod';

const permanentAnswer = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  responseCode: z.number().min(500),
  response: z.string(),
});

const NO_SUCH_MAILBOX = /\b5\.1\.[1236]\b/;

// Many servers hold back their verdict on us until late in the exchange: on the login, the sender or a quota.
const ABOUT_OUR_ACCOUNT =
  /^53[05]|\b5\.(4\.5|1\.[78])\b|quota|limit|exceed|too many|relay|authenticat|verif|sender|suspend/i;
const POLICY = /\b5\.7\.\d+\b/;

/**
 * Whether the mail server turned down this very recipient or message for good. Trying that again would only
 * hold up the recipient's later mail. Anything else is worth another try.
 */
export function isRefusedForGood(error: unknown, recipient: string): boolean {
  const answer = permanentAnswer.safeParse(error).data;
  if (!answer) return false;
  const words = answer.response.replaceAll(recipient, '');
  if (NO_SUCH_MAILBOX.test(words)) return true;
  return !ABOUT_OUR_ACCOUNT.test(words) && (answer.command === 'DATA' || !POLICY.test(words));
}
