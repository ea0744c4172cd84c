import type { Signup } from '@bunting/core';
import type { Tone } from '../../../theme';

export const MAIL_STATUSES: Record<Signup['reminder'], { words: string; tone: Tone }> = {
  scheduled: { words: 'scheduled', tone: 'plain' },
  none: { words: 'not due', tone: 'plain' },
  waiting: { words: 'waiting', tone: 'caution' },
  sent: { words: 'sent', tone: 'good' },
  refused: { words: 'refused', tone: 'danger' },
  expired: { words: 'not delivered', tone: 'danger' },
  withdrawn: { words: 'withdrawn', tone: 'plain' },
};

export function hasFailedMail({ confirmation, reminder }: Signup): boolean {
  return [confirmation, reminder].some((status) => MAIL_STATUSES[status].tone === 'danger');
}
