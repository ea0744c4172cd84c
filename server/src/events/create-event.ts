import type { NewEvent } from '@bunting/core';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/guard';
import { createOnce } from '../db/create-once';
import { events } from '../db/schema';
import { requireMember } from '../orgs/members';
import type { Work } from '../parts';
import { toSpan } from '../time/spans';
import { newSignupSlug } from './signup-link';

export function createEvent({ tx }: Work, { member, org }: Caller, event: NewEvent): Promise<string> {
  return createOnce(tx, { table: events, id: event.id, parent: eq(events.orgId, org.id) }, async (id) => {
    const contact = await requireMember(tx, org.id, event.contactId ?? member.id, 'contactId');
    await tx.insert(events).values({
      ...event,
      ...toSpan(event, org.timezone),
      id,
      orgId: org.id,
      signupSlug: newSignupSlug(event.title),
      createdBy: member.id,
      contactId: contact.id,
    });
  });
}
