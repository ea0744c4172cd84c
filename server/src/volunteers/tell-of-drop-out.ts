import { addHours } from 'date-fns/addHours';
import { isQuotaSpent, spendQuota } from '../db/hourly-quota';
import type { HostedEvent } from '../events/lock-event';
import { queueEmails } from '../mail/outbox';
import type { Work } from '../parts';
import { dropOutEmail } from './emails/drop-out';
import type { Shift } from './shifts';

const LATE_HOURS = 48;
/** Anyone can sign up and cancel over and over, and a cancellation is never refused. */
const NOTICES_PER_HOUR = 10;

/** Tells the event's contact when a volunteer gives up a shift at short notice, by cancelling or swapping. */
export async function tellOfDropOut(work: Work, event: HostedEvent, shift: Shift): Promise<void> {
  const { startsAt, endsAt } = shift.spot;
  if (startsAt > addHours(work.now, LATE_HOURS) || endsAt <= work.now) return;

  const quota = { key: `drop-outs:${event.id}`, max: NOTICES_PER_HOUR };
  if (await isQuotaSpent(work, quota)) return;
  await spendQuota(work, quota);
  await queueEmails(work, [
    dropOutEmail(work, event, shift, { isLastForNow: await isQuotaSpent(work, quota) }),
  ]);
}
