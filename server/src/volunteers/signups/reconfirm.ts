// Both of these act on a whole submission, and their callers hold the event's 'update' lock.
import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { newSecret } from '../../auth/secrets';
import { isAmong } from '../../db/is-among';
import { signups } from '../../db/schema';
import { queueEmails, withdrawEmails } from '../../mail/outbox';
import type { Work } from '../../parts';
import { confirmationEmail } from '../emails/confirmation';
import { NOT_REMINDED, retryFailedReminders, withdrawReminders } from '../reminders/withdraw';
import { confirmedShifts, notYetOver, readShifts } from '../shifts';
import { forgetAddresses } from './forget-addresses';
import type { LockedShift } from './lock-shift';
import { SignupRefusal } from './refusals';

/** Sends the confirmation again, as things stand now. A reminder that didn't arrive gets another try too. */
export async function reconfirm(work: Work, { event, shift }: LockedShift): Promise<void> {
  const ofSubmission = eq(signups.submissionId, shift.submissionId);
  const [first, ...rest] = notYetOver(await confirmedShifts(work.tx, event.id, ofSubmission), work.now);
  if (!first) return;

  const id = randomUUID();
  await withdrawEmails(work, [shift.confirmationEmailId]);
  await work.tx.update(signups).set({ confirmationEmailId: id }).where(ofSubmission);
  await retryFailedReminders(work, ofSubmission);
  await queueEmails(work, [{ ...confirmationEmail(work, event, [first, ...rest]), id }]);
}

/** The old address may be a stranger's, so every link that was sent to it dies. */
export async function correctAddress(
  work: Work,
  { event, shift }: LockedShift,
  email: string,
): Promise<void> {
  if (email === shift.email) return;
  const { tx } = work;
  const ofSubmission = eq(signups.submissionId, shift.submissionId);
  const shifts = await readShifts(tx, ofSubmission);

  const heldSpotIds = shifts.filter(({ status }) => status === 'confirmed').map(({ spotId }) => spotId);
  const neighbours = await confirmedShifts(tx, event.id, isAmong(signups.spotId, heldSpotIds));
  if (neighbours.some((neighbour) => neighbour.email === email)) throw new SignupRefusal('already_signed_up');

  await withdrawReminders(work, shifts);
  const newTokens = Object.fromEntries(shifts.map(({ id }) => [id, newSecret()]));
  await tx
    .update(signups)
    .set({
      ...NOT_REMINDED,
      email,
      cancelToken: sql`${JSON.stringify(newTokens)}::json ->> ${signups.id}::text`,
      calendarSequence: sql`${signups.calendarSequence} + 1`,
    })
    .where(ofSubmission);
  await forgetAddresses(work, event.id, [shift.email]);
  await reconfirm(work, { event, shift });
}
