// No push service is used. A push is a row, which an open app collects or a sweep turns into an email.
import { COLLECTION_SECONDS, wantsNotification } from '@bunting/core';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, ne } from 'drizzle-orm';
import { isAmong } from '../db/is-among';
import { members, notifications } from '../db/schema';
import type { Push, PushGateway, Work } from '../parts';

/** Stands where a push service's device token would: this member has an app that asks for its pushes. */
const COLLECTS_IN_APP = 'in-app';

/** Stores the pushes that their members want. Without `emailAt` they wait for an app, however long. */
export async function storePushes({ tx, now }: Work, pushes: Push[], emailAt: Date | null): Promise<void> {
  if (pushes.length === 0) return;
  const memberIds = pushes.map(({ memberId }) => memberId);
  const recipients = await tx
    .select({ id: members.id, settings: members.notificationSettings })
    .from(members)
    .where(and(isAmong(members.id, memberIds), ne(members.status, 'removed')));
  const settingsOf = new Map(recipients.map(({ id, settings }) => [id, settings]));

  const wanted = pushes.flatMap(({ ref: { id: refId, ...ref }, ...push }) => {
    const settings = settingsOf.get(push.memberId);
    return settings && wantsNotification(settings, ref.type)
      ? { ...push, ...ref, refId, createdAt: now, emailAt }
      : [];
  });
  if (wanted.length > 0) await tx.insert(notifications).values(wanted);
}

export const storedPushGateway: PushGateway = {
  async register({ tx }, memberId) {
    await tx.update(members).set({ pushToken: COLLECTS_IN_APP }).where(eq(members.id, memberId));
  },
  send: (work, pushes) => storePushes(work, pushes, addSeconds(work.now, COLLECTION_SECONDS.emailAfter)),
};
