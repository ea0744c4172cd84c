import type { Contact, ContactChanges, NewContact } from '@bunting/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { hasChanges } from '../db/changes';
import { createOnce } from '../db/create-once';
import type { Queries } from '../db/database';
import { contacts } from '../db/schema';
import { found } from '../http/refusal';
import type { Work } from '../parts';

function isContact(orgId: string, contactId: string): SQL | undefined {
  return and(eq(contacts.orgId, orgId), eq(contacts.id, contactId));
}

async function readContact(db: Queries, orgId: string, contactId: string): Promise<Contact> {
  return found(await db.select().from(contacts).where(isContact(orgId, contactId)), 'contact');
}

export function listContacts(db: Queries, orgId: string): Promise<Contact[]> {
  return db
    .select()
    .from(contacts)
    .where(eq(contacts.orgId, orgId))
    .orderBy(sql`lower(${contacts.name})`, contacts.id);
}

export async function createContact({ tx }: Work, orgId: string, contact: NewContact): Promise<Contact> {
  const contactId = await createOnce(
    tx,
    { table: contacts, id: contact.id, parent: eq(contacts.orgId, orgId) },
    (id) => tx.insert(contacts).values({ ...contact, id, orgId }),
  );
  return readContact(tx, orgId, contactId);
}

export async function changeContact(
  { tx }: Work,
  orgId: string,
  contactId: string,
  changes: ContactChanges,
): Promise<Contact> {
  if (hasChanges(changes)) await tx.update(contacts).set(changes).where(isContact(orgId, contactId));
  return readContact(tx, orgId, contactId);
}

export async function deleteContact({ tx }: Work, orgId: string, contactId: string): Promise<void> {
  found(await tx.delete(contacts).where(isContact(orgId, contactId)).returning(), 'contact');
}
