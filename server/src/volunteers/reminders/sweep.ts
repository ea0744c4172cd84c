import { randomUUID } from 'node:crypto';
import { groupBy } from '@bunting/core';
import { addHours } from 'date-fns/addHours';
import { and, between, eq, isNull, sql } from 'drizzle-orm';
import { idsOf, isAmong } from '../../db/is-among';
import { events, organizations, signups, spots } from '../../db/schema';
import { lockEvent } from '../../events/lock-event';
import { queueEmails } from '../../mail/outbox';
import type { Sweep, Work } from '../../parts';
import { sweepEach } from '../../time/sweeper';
import { dayIn } from '../../time/zones';
import { reminderEmail } from '../emails/reminder';
import { confirmedShifts, isConfirmed, type Shift } from '../shifts';
import { isReminderDue, LONGEST_NOTICE_HOURS } from './timing';

/** Few enough that writing their emails holds up neither the server's visitors nor the event's signups. */
const ADDRESSES_AT_ONCE = 10;

interface Batch {
  eventId: string;
  addresses: string[];
}

function inBatches(eventId: string, dueSpots: Pick<Batch, 'addresses'>[]): Batch[] {
  const waiting = [...new Set(dueSpots.flatMap(({ addresses }) => addresses))];
  const batches: Batch[] = [];
  while (waiting.length > 0) batches.push({ eventId, addresses: waiting.splice(0, ADDRESSES_AT_ONCE) });
  return batches;
}

async function volunteersToRemind({ tx, now }: Work): Promise<Batch[]> {
  const unreminded = await tx
    .select({
      spot: { eventId: spots.eventId, startsAt: spots.startsAt },
      createdAt: sql`min(${signups.createdAt})`.mapWith(signups.createdAt),
      addresses: sql<string[]>`json_agg(${signups.email})`,
      zone: organizations.timezone,
    })
    .from(spots)
    .innerJoin(signups, and(eq(signups.spotId, spots.id), isConfirmed, isNull(signups.reminderSentAt)))
    .innerJoin(events, eq(events.id, spots.eventId))
    .innerJoin(organizations, eq(organizations.id, events.orgId))
    .where(between(spots.startsAt, now, addHours(now, LONGEST_NOTICE_HOURS)))
    .groupBy(spots.id, organizations.timezone);
  const due = unreminded.filter((oldest) => isReminderDue(oldest, oldest.zone, now));
  const byEvent = groupBy(due, ({ spot }) => spot.eventId);
  return [...byEvent].flatMap(([eventId, dueSpots]) => inBatches(eventId, dueSpots));
}

/** One reminder for each address and day. It lists all of that day's shifts, lest one seem to be off. */
async function remindVolunteers(work: Work, { eventId, addresses }: Batch): Promise<void> {
  const { tx, now } = work;
  const event = await lockEvent(tx, eventId, 'update');
  const zone = event.org.timezone;
  const isDue = (shift: Shift): boolean => shift.reminderSentAt === null && isReminderDue(shift, zone, now);

  // Asked for by time as well, PostgreSQL would walk all of the event's spots for each batch.
  const theirs = await confirmedShifts(tx, eventId, isAmong(signups.email, addresses));
  const upcoming = theirs.filter(({ spot }) => spot.startsAt > now);
  const reminders = [
    ...groupBy(upcoming, ({ email, spot }) => `${dayIn(spot.startsAt, zone)} ${email}`).values(),
  ]
    .filter((shifts) => shifts.some(isDue))
    .map((shifts) => ({ emailId: randomUUID(), shifts }));

  await queueEmails(
    work,
    reminders.map(({ emailId, shifts }) => ({ ...reminderEmail(work, event, shifts), id: emailId })),
  );
  const named = reminders.flatMap(({ emailId, shifts }) =>
    shifts.map((shift) => ({ id: shift.id, emailId, sentAt: isDue(shift) ? now : shift.reminderSentAt })),
  );
  await tx.execute(sql`
    update signups set reminder_email_id = named."emailId", reminder_sent_at = named."sentAt"
    from json_to_recordset(${JSON.stringify(named)}) as named (id uuid, "emailId" uuid, "sentAt" timestamptz)
    where signups.id = named.id and ${isAmong(signups.id, idsOf(named))}`);
}

export const queueDueReminders: Sweep = (transact) =>
  sweepEach(transact, volunteersToRemind, remindVolunteers);
