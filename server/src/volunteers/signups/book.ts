import { randomUUID } from 'node:crypto';
import type { Volunteer } from '@bunting/core';
import { newSecret } from '../../auth/secrets';
import { signups, type SpotRow } from '../../db/schema';
import type { HostedEvent } from '../../events/lock-event';
import { queueEmails } from '../../mail/outbox';
import type { Work } from '../../parts';
import { confirmationEmail } from '../emails/confirmation';
import type { Shift, Shifts } from '../shifts';
import { lockAddress, takePlaces, type Booker } from './take-places';

export interface Booking extends Volunteer {
  by: Booker;
  spotIds: string[];
  /** For a booking of one spot, whose caller chose the id. */
  signupId?: string;
  browserKeyHash?: string;
}

/** Books all of the spots or none, and queues one confirmation. The caller has locked the event. */
export async function bookSpots(work: Work, event: HostedEvent, booking: Booking): Promise<Shifts> {
  const submission = {
    submissionId: randomUUID(),
    name: booking.name,
    email: booking.email,
    phone: booking.phone || null,
    comment: booking.comment || null,
    places: booking.places ?? 1,
    language: booking.language ?? 'en',
    status: 'confirmed',
    browserKeyHash: booking.browserKeyHash ?? null,
    calendarSequence: 0,
    confirmationEmailId: randomUUID(),
    reminderEmailId: null,
    reminderSentAt: null,
    createdAt: work.now,
  } as const;

  function shiftAt(spot: SpotRow): Shift {
    return {
      ...submission,
      id: booking.signupId ?? randomUUID(),
      spotId: spot.id,
      spot,
      cancelToken: newSecret(),
    };
  }

  await lockAddress(work.tx, event.id, booking.email);
  return takePlaces(work, event, { ...booking, places: submission.places }, async (claimed) => {
    const [first, ...rest] = claimed.sort(
      (a, b) => a.startsAt.getTime() - b.startsAt.getTime() || a.position - b.position,
    );
    const shifts: Shifts = [shiftAt(first), ...rest.map(shiftAt)];
    await work.tx.insert(signups).values(shifts);
    await queueEmails(work, [confirmationEmail(work, event, shifts)]);
    return shifts;
  });
}
