import { and, eq } from 'drizzle-orm';
import { idsOf, isAmong } from '../../db/is-among';
import { signups } from '../../db/schema';
import { lockEvent } from '../../events/lock-event';
import { notFound } from '../../http/refusal';
import { withdrawEmails } from '../../mail/outbox';
import type { Work } from '../../parts';
import { withdrawReminders } from '../reminders/withdraw';
import { confirmedShifts, isConfirmed } from '../shifts';
import { tellOfCancellations } from '../tell-of-cancellations';
import { tellOfDropOut } from '../tell-of-drop-out';
import { forgetAddresses } from './forget-addresses';
import type { LockedShift } from './lock-shift';
import { SignupRefusal } from './refusals';
import type { Booker } from './take-places';

/** Frees the places. Doing it again does nothing more. */
export async function cancelSignup(work: Work, { event, shift }: LockedShift, by: Booker): Promise<void> {
  if (shift.status === 'cancelled') return;
  if (by === 'volunteer' && shift.spot.endsAt <= work.now) throw new SignupRefusal('shift_gone');
  await work.tx.update(signups).set({ status: 'cancelled' }).where(eq(signups.id, shift.id));
  await tellOfCancellations(work, event, [shift], by);

  if (by === 'volunteer') await tellOfDropOut(work, event, shift);
}

/** Deletes junk signups for good, and mails nobody. */
export async function discardSignups(work: Work, eventId: string, signupIds: string[]): Promise<void> {
  const { tx } = work;
  await lockEvent(tx, eventId, 'update');
  const junk = await confirmedShifts(tx, eventId, isAmong(signups.id, signupIds));
  if (junk.length < new Set(signupIds).size) throw notFound('signup');
  await tx.delete(signups).where(isAmong(signups.id, idsOf(junk)));
  await withdrawReminders(work, junk);
  await forgetAddresses(
    work,
    eventId,
    junk.map(({ email }) => email),
  );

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
