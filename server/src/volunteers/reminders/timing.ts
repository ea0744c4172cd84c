import { atTime, plusDays } from '@bunting/core';
import { dayIn, toInstant } from '../../time/zones';

const REMINDER_TIME = '09:00';

/** From 09:00 to the end of the next day, and an hour for the clocks to go back. */
export const LONGEST_NOTICE_HOURS = 40;

interface Remindable {
  createdAt: Date;
  spot: { startsAt: Date };
}

/** When a signup's reminder falls due. One made on the day before its shift, or later, gets none. */
export function reminderDueAt({ createdAt, spot }: Remindable, zone: string, now: Date): Date | undefined {
  const dayBefore = plusDays(dayIn(spot.startsAt, zone), -1);
  if (spot.startsAt <= now || dayIn(createdAt, zone) >= dayBefore) return undefined;
  return toInstant(atTime(dayBefore, REMINDER_TIME), zone);
}

export function isReminderDue(signup: Remindable, zone: string, now: Date): boolean {
  const dueAt = reminderDueAt(signup, zone, now);
  return dueAt !== undefined && dueAt <= now;
}

/** The day of the next reminder that is still to come for these shifts, which are in time order. */
export function nextReminderDay(shifts: Remindable[], zone: string, now: Date): string | undefined {
  const dueAt = shifts.map((shift) => reminderDueAt(shift, zone, now)).find((at) => at && at > now);
  return dueAt && dayIn(dueAt, zone);
}
