import { groupBy } from '@bunting/core';
import { sql } from 'drizzle-orm';
import { isAmong } from '../db/is-among';
import { signups } from '../db/schema';
import { queueEmails } from '../mail/outbox';
import type { Work } from '../parts';
import { dayIn } from '../time/zones';
import { changeEmail } from './emails/change';
import { NOT_REMINDED, withdrawReminders } from './reminders/withdraw';
import { shiftsToTell, type ShiftChanges } from './shift-changes';

/** After shifts or their event changed: one email for each address, and reminders and calendar entries follow. */
export async function tellOfChanges(work: Work, changes: ShiftChanges): Promise<void> {
  const { event } = changes;
  const zone = event.after.org.timezone;
  const told = shiftsToTell(changes, work.now).map(({ before, after }) => ({
    before,
    after: { ...after, calendarSequence: before.calendarSequence + 1 },
  }));
  if (told.length === 0) return;

  await work.tx
    .update(signups)
    .set({ calendarSequence: sql`${signups.calendarSequence} + 1` })
    .where(
      isAmong(
        signups.id,
        told.map(({ after }) => after.id),
      ),
    );

  await withdrawReminders(
    work,
    told.map(({ before }) => before),
  );
  const onAnotherDay = told.filter(
    ({ before, after }) => dayIn(before.spot.startsAt, zone) !== dayIn(after.spot.startsAt, zone),
  );
  await work.tx
    .update(signups)
    .set(NOT_REMINDED)
    .where(
      isAmong(
        signups.id,
        onAnotherDay.map(({ after }) => after.id),
      ),
    );

  const byAddress = groupBy(told, ({ after }) => after.email);
  await queueEmails(
    work,
    [...byAddress.values()].map((shifts) => changeEmail(work, event, shifts)),
  );
}
