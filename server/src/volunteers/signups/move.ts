import { eq } from 'drizzle-orm';
import { signups } from '../../db/schema';
import type { Work } from '../../parts';
import { tellOfChanges } from '../tell-of-changes';
import { tellOfDropOut } from '../tell-of-drop-out';
import type { LockedShift } from './lock-shift';
import { takePlaces, type Booker } from './take-places';

interface Destination {
  by: Booker;
  spotId?: string;
  places?: number;
}

/** Changes a signup's spot or size in place, so that its link, calendar entry and reminder stay with it. */
export async function moveSignup(
  work: Work,
  { event, shift }: LockedShift,
  { by, spotId = shift.spotId, places = shift.places }: Destination,
): Promise<void> {
  if (spotId === shift.spotId && places === shift.places) return;
  await takePlaces(
    work,
    event,
    { by, email: shift.email, spotIds: [spotId], places, replacing: shift.id },
    async ([spot]) => {
      await work.tx.update(signups).set({ spotId, places }).where(eq(signups.id, shift.id));
      await tellOfChanges(work, {
        event: { before: event, after: event },
        shifts: [{ before: shift, after: { ...shift, spotId, spot, places } }],
      });
      if (by === 'volunteer') await tellOfDropOut(work, event, shift);
    },
  );
}
