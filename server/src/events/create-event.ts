import type { NewEvent } from '@bunting/core';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/guard';
import { createOnce } from '../db/create-once';
import type { Queries } from '../db/database';
import { events } from '../db/schema';
import type { Work } from '../parts';
import { toSpan } from '../time/spans';
import { requireContact } from './require-contact';
import { newSignupSlug } from './signup-link';

export async function insertEvent(
  tx: Queries,
  { member, org }: Caller,
  event: NewEvent & { sourceEventId?: string },
): Promise<void> {
  const contactId = event.contactId ?? member.id;
  await requireContact(tx, org.id, contactId);
  await tx.insert(events).values({
    ...event,
    ...toSpan(event, org.timezone),
    orgId: org.id,
    signupSlug: newSignupSlug(event.title),
    createdBy: member.id,
    contactId,
  });
}

export function createEvent({ tx }: Work, caller: Caller, event: NewEvent): Promise<string> {
  const parent = eq(events.orgId, caller.org.id);
  return createOnce(tx, { table: events, id: event.id, parent }, (id) =>
    insertEvent(tx, caller, { ...event, id }),
  );
}
