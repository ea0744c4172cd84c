import { and, eq, exists, inArray, type SQL } from 'drizzle-orm';
import { isAmong } from '../../db/is-among';
import { outbox, signups } from '../../db/schema';
import { withdrawEmails } from '../../mail/outbox';
import type { Work } from '../../parts';
import type { Shift } from '../shifts';

/** Set on a signup, this lets the sweep remind it afresh. */
export const NOT_REMINDED = { reminderEmailId: null, reminderSentAt: null };

/** Stops waiting reminders that name these shifts. Whatever else they named gets a fresh one. */
export async function withdrawReminders(work: Work, shifts: Shift[]): Promise<void> {
  const withdrawn = await withdrawEmails(
    work,
    shifts.map(({ reminderEmailId }) => reminderEmailId),
  );
  if (withdrawn.length === 0) return;
  await work.tx
    .update(signups)
    .set(NOT_REMINDED)
    .where(
      and(
        isAmong(
          signups.email,
          shifts.map(({ email }) => email),
        ),
        isAmong(signups.reminderEmailId, withdrawn),
      ),
    );
}

export async function retryFailedReminders({ tx }: Work, which: SQL): Promise<void> {
  const failed = tx
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(eq(outbox.id, signups.reminderEmailId), inArray(outbox.status, ['refused', 'expired'])));
  await tx
    .update(signups)
    .set(NOT_REMINDED)
    .where(and(which, exists(failed)));
}
