import { groupBy } from '@bunting/core';
import type { HostedEvent } from '../events/lock-event';
import { queueEmails } from '../mail/outbox';
import type { Work } from '../parts';
import { cancellationEmail, type CancellationCause } from './emails/cancellation';
import { withdrawReminders } from './reminders/withdraw';
import { notYetOver, type Shift } from './shifts';

/** One email for each address. Call it before deleting the shifts' rows. */
export async function tellOfCancellations(
  work: Work,
  event: HostedEvent,
  shifts: Shift[],
  cause: CancellationCause,
): Promise<void> {
  await withdrawReminders(work, shifts);
  const byAddress = groupBy(notYetOver(shifts, work.now), ({ email }) => email);
  await queueEmails(
    work,
    [...byAddress.values()].map((own) => cancellationEmail(work, event, own, cause)),
  );
}
