// What a parent can do from the public pages.
import type { Language } from '@bunting/core';
import { eq } from 'drizzle-orm';
import { isQuotaSpent, spendQuota } from '../db/hourly-quota';
import { signups } from '../db/schema';
import { lockEvent, type HostedEvent } from '../events/lock-event';
import { queueEmails } from '../mail/outbox';
import type { Work } from '../parts';
import { mySignupsEmail } from '../volunteers/emails/my-signups';
import { confirmedShifts, type Shifts } from '../volunteers/shifts';
import { bookSpots, type Booking } from '../volunteers/signups/book';
import { lockShift, withToken, type LockedShift } from '../volunteers/signups/lock-shift';
import { moveSignup } from '../volunteers/signups/move';
import { correctAddress } from '../volunteers/signups/reconfirm';
import { requireWithinAddressLimit, SignupRefusal } from '../volunteers/signups/refusals';
import { lockAddress } from '../volunteers/signups/take-places';

/** Emails to one address in an hour. A parent who takes every place they may, one by one, stays below it. */
const EMAILS_PER_HOUR = { signups: 30, lookups: 5 };

/** Anyone can type an address, so the request is refused once too much mail has gone there. */
async function allowEmailTo(work: Work, email: string, cause: keyof typeof EMAILS_PER_HOUR): Promise<void> {
  const quota = { key: `${cause}:${email}`, max: EMAILS_PER_HOUR[cause] };
  if (await isQuotaSpent(work, quota)) throw new SignupRefusal('too_many_emails');
  await spendQuota(work, quota);
}

function lockPublicEvent({ tx }: Work, slug: string): Promise<HostedEvent> {
  return lockEvent(tx, { signupSlug: slug }, 'share');
}

export async function signUp(work: Work, slug: string, booking: Omit<Booking, 'by'>): Promise<Shifts> {
  const shifts = await bookSpots(work, await lockPublicEvent(work, slug), { ...booking, by: 'volunteer' });
  await allowEmailTo(work, booking.email, 'signups');
  return shifts;
}

/** Known and unknown addresses get the same answer, and count against the same limit. */
export async function emailMySignups(work: Work, slug: string, email: string): Promise<void> {
  const event = await lockPublicEvent(work, slug);
  await lockAddress(work.tx, event.id, email);
  await allowEmailTo(work, email, 'lookups');
  const [first, ...rest] = await confirmedShifts(work.tx, event.id, eq(signups.email, email));
  if (first) await queueEmails(work, [mySignupsEmail(work, event, [first, ...rest])]);
}

export async function swapShift(work: Work, token: string, spotId: string): Promise<void> {
  const locked = await lockShift(work.tx, withToken(token), 'share');
  const { status, spot, email } = locked.shift;
  if (status === 'cancelled' || spot.endsAt <= work.now) throw new SignupRefusal('shift_gone');
  await moveSignup(work, locked, { by: 'volunteer', spotId });
  await allowEmailTo(work, email, 'signups');
}

/** Gives the shift with its new token. */
export async function correctOwnAddress(work: Work, token: string, email: string): Promise<LockedShift> {
  const { tx } = work;
  const locked = await lockShift(tx, withToken(token), 'update');
  await correctAddress(work, locked, email);
  const held = await confirmedShifts(tx, locked.event.id, eq(signups.email, email));
  requireWithinAddressLimit(held.reduce((sum, { places }) => sum + places, 0));
  await allowEmailTo(work, email, 'signups');
  return lockShift(tx, eq(signups.id, locked.shift.id), 'update');
}

export async function chooseLanguage({ tx }: Work, token: string, language: Language): Promise<void> {
  const { shift } = await lockShift(tx, withToken(token), 'share');
  await tx.update(signups).set({ language }).where(eq(signups.submissionId, shift.submissionId));
}
