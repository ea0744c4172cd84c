import type { Queries } from '../db/database';
import { invalidField } from '../http/refusal';
import { requireMember } from '../orgs/members';

/** Volunteers' replies go to the contact, so it must be an address that its owner has proved. */
export async function requireContact(tx: Queries, orgId: string, contactId: string): Promise<void> {
  const contact = await requireMember(tx, orgId, contactId, 'contactId');
  if (contact.status !== 'active')
    throw invalidField('contactId', 'Choose someone who has signed in to Bunting.');
}
