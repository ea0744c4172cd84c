import { groupBy } from '@bunting/core';
import { and, eq, inArray, isNotNull, lte, type SQL } from 'drizzle-orm';
import type { Caller } from '../auth/guard';
import { isAmong } from '../db/is-among';
import { members, notifications, organizations } from '../db/schema';
import { takeTurn } from '../db/take-turn';
import { queueEmails } from '../mail/outbox';
import type { Sweep, Work } from '../parts';
import { notificationEmail } from './notification-email';
import { takeWaiting } from './notifications';

function membersKeptWaiting({ tx, now }: Work): Promise<Caller[]> {
  const waitedLongEnough = tx
    .select({ id: notifications.memberId })
    .from(notifications)
    .where(lte(notifications.emailAt, now));
  return tx
    .select({ member: members, org: organizations })
    .from(members)
    .innerJoin(organizations, eq(organizations.id, members.orgId))
    .where(inArray(members.id, waitedLongEnough));
}

function boundForEmailTo(seats: Caller[] = []): SQL | undefined {
  const memberIds = seats.map(({ member }) => member.id);
  return and(isAmong(notifications.memberId, memberIds), isNotNull(notifications.emailAt));
}

/** Once a member's oldest notification has waited its time, all that they have waiting goes in one email. */
export const emailUncollectedNotifications: Sweep = (transact) =>
  transact(async (work) => {
    // Two processes could otherwise split one member's notifications between two emails.
    await takeTurn(work.tx, 'notification emails');
    const seats = await membersKeptWaiting(work);
    if (seats.length === 0) return;
    const byWishForEmail = groupBy(seats, ({ member }) => member.notificationSettings.email);

    // These go on waiting, for the next time that an app opens.
    await work.tx
      .update(notifications)
      .set({ emailAt: null })
      .where(boundForEmailTo(byWishForEmail.get(false)));

    const taken = await takeWaiting(work, boundForEmailTo(byWishForEmail.get(true)));
    const takenByMember = groupBy(taken, ({ memberId }) => memberId);
    await queueEmails(
      work,
      seats.flatMap((seat) => {
        const theirs = takenByMember.get(seat.member.id);
        return theirs ? notificationEmail(work.publicUrl, seat, theirs) : [];
      }),
    );
  });
