import type { EmailStatus, Signup } from '@bunting/core';
import type { SQL } from 'drizzle-orm';
import { isAmong } from '../../db/is-among';
import { outbox } from '../../db/schema';
import type { Parts } from '../../parts';
import { reminderDueAt } from '../reminders/timing';
import { confirmedShifts } from '../shifts';

/** Who is coming, and what became of their emails. */
export async function readRoster(
  { db, clock }: Parts,
  eventId: string,
  zone: string,
  which?: SQL,
): Promise<Signup[]> {
  const shifts = await confirmedShifts(db, eventId, which);
  const emailIds = shifts
    .flatMap((shift) => [shift.confirmationEmailId, shift.reminderEmailId])
    .filter((id) => id !== null);
  const emails = await db
    .select({ id: outbox.id, status: outbox.status })
    .from(outbox)
    .where(isAmong(outbox.id, emailIds));
  const statuses = new Map<string | null, EmailStatus>(emails.map(({ id, status }) => [id, status]));

  return shifts.map((shift) => ({
    ...shift,
    confirmation: statuses.get(shift.confirmationEmailId) ?? 'waiting',
    reminder:
      statuses.get(shift.reminderEmailId) ?? (reminderDueAt(shift, zone, clock.now()) ? 'scheduled' : 'none'),
    reminderSentAt: shift.reminderSentAt?.toISOString() ?? null,
    createdAt: shift.createdAt.toISOString(),
  }));
}
