import { EVERY_NOTIFICATION_ON, MEMBER_STATUSES, ROLES, type NotificationSettings } from '@bunting/core';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from './columns';

export const organizations = pgTable('organizations', {
  id: primaryId(),
  name: text().notNull(),
  timezone: text().notNull(),
  currency: text().notNull(),
  createdAt: instant().notNull(),
});
export type OrganizationRow = typeof organizations.$inferSelect;

export const memberRole = pgEnum('member_role', ROLES);
export const memberStatus = pgEnum('member_status', MEMBER_STATUSES);

export const members = pgTable(
  'members',
  {
    id: primaryId(),
    orgId: belongsTo(() => organizations.id),
    /** The person who took up the invitation, who is known by their address. Null until first use. */
    userId: text(),
    email: text().notNull(),
    name: text().notNull(),
    role: memberRole().notNull(),
    status: memberStatus().notNull().default('invited'),
    pushToken: text(),
    notificationSettings: jsonb().$type<NotificationSettings>().notNull().default(EVERY_NOTIFICATION_ON),
  },
  (member) => [
    unique('members_org_email').on(member.orgId, member.email),
    index('members_email').on(member.email),
    check('members_email_lowercase', sql`${member.email} = lower(${member.email})`),
  ],
);
export type MemberRow = typeof members.$inferSelect;
