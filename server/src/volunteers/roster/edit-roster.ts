// What organizers do for volunteers who ask in person.
import type { NewSignup, SignupChanges } from '@bunting/core';
import { eq, sql } from 'drizzle-orm';
import { hasChanges } from '../../db/changes';
import { createOnce } from '../../db/create-once';
import { signups } from '../../db/schema';
import { lockEvent } from '../../events/lock-event';
import type { Work } from '../../parts';
import { bookSpots } from '../signups/book';
import { lockShift, onRoster, type LockedShift } from '../signups/lock-shift';
import { moveSignup } from '../signups/move';
import { correctAddress } from '../signups/reconfirm';

export async function addVolunteer(
  work: Work,
  eventId: string,
  { id, spotId, ...volunteer }: NewSignup,
): Promise<string> {
  const event = await lockEvent(work.tx, eventId, 'share');
  const parent = sql`(select event_id from spots where spots.id = spot_id) = ${eventId}`;
  return createOnce(work.tx, { table: signups, id, parent }, (signupId) =>
    bookSpots(work, event, { ...volunteer, by: 'organizer', spotIds: [spotId], signupId }),
  );
}

export async function changeVolunteer(
  work: Work,
  eventId: string,
  signupId: string,
  { email, spotId, places, comment, ...person }: SignupChanges,
): Promise<void> {
  const current = (): Promise<LockedShift> => lockShift(work.tx, onRoster(eventId, signupId), 'update');
  const { submissionId } = (await current()).shift;
  // Shifts that were booked together are one person's, so who that is changes for all of them.
  if (hasChanges(person))
    await work.tx.update(signups).set(person).where(eq(signups.submissionId, submissionId));
  if (comment !== undefined) await work.tx.update(signups).set({ comment }).where(eq(signups.id, signupId));
  // The address comes first, so that news of a move reaches the right person.
  if (email) await correctAddress(work, await current(), email);
  if (spotId || places) await moveSignup(work, await current(), { by: 'organizer', spotId, places });
}
