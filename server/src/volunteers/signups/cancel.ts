import { addHours } from 'date-fns/addHours';
import { and, eq } from 'drizzle-orm';
import { idsOf, isAmong } from '../../db/is-among';
import { signups } from '../../db/schema';
import { lockEvent } from '../../events/lock-event';
import { notFound } from '../../http/refusal';
import { queueEmails, withdrawEmails } from '../../mail/outbox';
import type { Work } from '../../parts';
import { dropOutEmail } from '../emails/drop-out';
import { withdrawReminders } from '../reminders/withdraw';
import { confirmedShifts, isConfirmed } from '../shifts';
import { tellOfCancellations } from '../tell-of-cancellations';
import type { LockedShift } from './lock-shift';
import type { Booker } from './take-places';

const LATE_HOURS = 48;

/** Frees the places. Doing it again does nothing more. */
export async function cancelSignup(work: Work, { event, shift }: LockedShift, by: Booker): Promise<void> {
  if (shift.status === 'cancelled') return;
  await work.tx.update(signups).set({ status: 'cancelled' }).where(eq(signups.id, shift.id));
  await tellOfCancellations(work, event, [shift], by);

  const { startsAt, endsAt } = shift.spot;
  if (by === 'volunteer' && startsAt <= addHours(work.now, LATE_HOURS) && endsAt > work.now) {
    await queueEmails(work, [dropOutEmail(work, event, shift)]);
  }
}

/** Deletes junk signups for good, and mails nobody. */
export async function discardSignups(work: Work, eventId: string, signupIds: string[]): Promise<void> {
  const { tx } = work;
  await lockEvent(tx, eventId, 'update');
  const junk = await confirmedShifts(tx, eventId, isAmong(signups.id, signupIds));
  if (junk.length < new Set(signupIds).size) throw notFound('signup');
  await tx.delete(signups).where(isAmong(signups.id, idsOf(junk)));
  await withdrawReminders(work, junk);

  const confirmations = junk.map(({ confirmationEmailId }) => confirmationEmailId);
  const stillOwed = await tx
    .select({ id: signups.confirmationEmailId })
    .from(signups)
    .where(
      and(
        isConfirmed,
        isAmong(
          signups.submissionId,
          junk.map(({ submissionId }) => submissionId),
        ),
      ),
    );
  const kept = new Set(idsOf(stillOwed));
  await withdrawEmails(
    work,
    confirmations.filter((id) => !kept.has(id)),
  );
}
