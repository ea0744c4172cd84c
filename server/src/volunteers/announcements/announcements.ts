import { groupBy, type Announcement, type NewAnnouncement } from '@bunting/core';
import { desc, eq, type SQL } from 'drizzle-orm';
import type { Caller } from '../../auth/guard';
import { createOnce } from '../../db/create-once';
import type { Queries } from '../../db/database';
import { announcements } from '../../db/schema';
import { lockEvent } from '../../events/lock-event';
import { found, Refusal } from '../../http/refusal';
import { queueEmails } from '../../mail/outbox';
import type { Work } from '../../parts';
import { toLocal } from '../../time/zones';
import { announcementEmail } from '../emails/announcement';
import { confirmedShifts } from '../shifts';

/** Newest first. */
export async function readAnnouncements(db: Queries, zone: string, which: SQL): Promise<Announcement[]> {
  const rows = await db.select().from(announcements).where(which).orderBy(desc(announcements.position));
  return rows.map((announcement) => ({
    ...announcement,
    sentAt: announcement.sentAt.toISOString(),
    sentLocal: toLocal(announcement.sentAt, zone),
  }));
}

export async function sendAnnouncement(
  work: Work,
  { member }: Caller,
  eventId: string,
  message: NewAnnouncement,
): Promise<Announcement> {
  const { tx, now } = work;
  const event = await lockEvent(tx, eventId, 'update');
  const target = { table: announcements, id: message.id, parent: eq(announcements.eventId, eventId) };
  const announcementId = await createOnce(tx, target, async (id) => {
    const byAddress = groupBy(await confirmedShifts(tx, eventId), ({ email }) => email);
    if (byAddress.size === 0)
      throw new Refusal(409, 'no_recipients', 'Nobody has signed up yet, so there is no one to tell.');
    await tx
      .insert(announcements)
      .values({ ...message, id, eventId, sentBy: member.id, sentAt: now, recipientCount: byAddress.size });
    await queueEmails(
      work,
      [...byAddress.values()].map((shifts) => announcementEmail(work, event, shifts, message)),
    );
  });
  return found(
    await readAnnouncements(tx, event.org.timezone, eq(announcements.id, announcementId)),
    'announcement',
  );
}
