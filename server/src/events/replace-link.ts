import { eq } from 'drizzle-orm';
import { events } from '../db/schema';
import type { Work } from '../parts';
import { lockEvent } from './lock-event';
import { newSignupSlug } from './signup-link';

/** For a link that leaked. Signups and their own links stay as they are. */
export async function replaceSignupLink({ tx, now }: Work, eventId: string): Promise<void> {
  const { title } = await lockEvent(tx, eventId, 'update');
  await tx
    .update(events)
    .set({ signupSlug: newSignupSlug(title), linkReplacedAt: now })
    .where(eq(events.id, eventId));
}
