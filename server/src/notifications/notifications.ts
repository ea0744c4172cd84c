import type { MemberNotification, NotificationSettings } from '@bunting/core';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../auth/guard';
import type { Queries } from '../db/database';
import { idsOf, isAmong } from '../db/is-among';
import { members, notifications, type NotificationRow } from '../db/schema';
import { found } from '../http/refusal';
import type { Work } from '../parts';
import { toLocal } from '../time/zones';

const MOST_LISTED = 200;

function present(row: NotificationRow, { org }: Caller): MemberNotification {
  return {
    ...row,
    orgId: org.id,
    createdAt: row.createdAt.toISOString(),
    createdLocal: toLocal(row.createdAt, org.timezone),
  };
}

export async function listNotifications(db: Queries, caller: Caller): Promise<MemberNotification[]> {
  const newest = await db
    .select()
    .from(notifications)
    .where(eq(notifications.memberId, caller.member.id))
    .orderBy(desc(notifications.position))
    .limit(MOST_LISTED);
  return newest.map((row) => present(row, caller));
}

/** Hands each waiting notification to exactly one taker, an app or the email sweep. Oldest first. */
export async function takeWaiting({ tx, now }: Work, which?: SQL): Promise<NotificationRow[]> {
  const taken = await tx
    .select()
    .from(notifications)
    .where(and(isNull(notifications.deliveredAt), which))
    .orderBy(notifications.position)
    .for('update', { skipLocked: true });
  if (taken.length > 0) {
    await tx
      .update(notifications)
      .set({ deliveredAt: now, emailAt: null })
      .where(isAmong(notifications.id, idsOf(taken)));
  }
  return taken;
}

/** What waits for one person, on all of their boards. An app's first call also registers it. */
export async function collectNotifications(work: Work, seats: Caller[]): Promise<MemberNotification[]> {
  for (const { member } of seats) if (!member.pushToken) await work.push.register(work, member.id);

  const memberIds = seats.map(({ member }) => member.id);
  const taken = await takeWaiting(work, isAmong(notifications.memberId, memberIds));
  return seats.flatMap((seat) =>
    taken.filter(({ memberId }) => memberId === seat.member.id).map((row) => present(row, seat)),
  );
}

/** Without ids, all of the member's. What has been read needs no banner or email any more. */
export async function markRead({ tx, now }: Work, memberId: string, ids?: string[]): Promise<void> {
  await tx
    .update(notifications)
    .set({ read: true, emailAt: null, deliveredAt: sql`coalesce(${notifications.deliveredAt}, ${now})` })
    .where(
      and(
        eq(notifications.memberId, memberId),
        eq(notifications.read, false),
        ids && isAmong(notifications.id, ids),
      ),
    );
}

export async function changeSettings(
  db: Queries,
  memberId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const changed = await db
    .update(members)
    .set({ notificationSettings: sql`${members.notificationSettings} || ${JSON.stringify(changes)}::jsonb` })
    .where(eq(members.id, memberId))
    .returning();
  return found(changed, 'member').notificationSettings;
}
