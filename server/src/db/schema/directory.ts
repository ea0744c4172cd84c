import { CONTACT_KINDS } from '@bunting/core';
import { index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { belongsTo, primaryId, textOrEmpty } from './columns';
import { organizations } from './orgs';

export const contactKind = pgEnum('contact_kind', CONTACT_KINDS);

export const contacts = pgTable(
  'contacts',
  {
    id: primaryId(),
    orgId: belongsTo(() => organizations.id),
    kind: contactKind().notNull(),
    name: text().notNull(),
    company: textOrEmpty(),
    email: textOrEmpty(),
    phone: textOrEmpty(),
    notes: textOrEmpty(),
  },
  (contact) => [index('contacts_org').on(contact.orgId)],
);
