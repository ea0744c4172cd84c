import { LANGUAGES, SIGNUP_STATUSES } from '@bunting/core';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, insertionOrder, instant, primaryId } from './columns';
import { spots } from './spots';

export const signupStatus = pgEnum('signup_status', SIGNUP_STATUSES);

export const signups = pgTable(
  'signups',
  {
    id: primaryId(),
    spotId: belongsTo(() => spots.id),
    /** Shared by the signups that one press of "Sign up" made. A link opens these and no others. */
    submissionId: uuid().notNull().defaultRandom(),
    position: insertionOrder(),
    name: text().notNull(),
    email: text().notNull(),
    phone: text(),
    comment: text(),
    places: integer().notNull().default(1),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    cancelToken: text().notNull().unique('signups_cancel_token'),
    status: signupStatus().notNull().default('confirmed'),
    /** The SEQUENCE of the signup's calendar entry. */
    calendarSequence: integer().notNull().default(0),
    /** Of a cookie, so that the browser that made the signup can correct its address. */
    browserKeyHash: text(),
    confirmationEmailId: uuid().notNull(),
    reminderEmailId: uuid(),
    reminderSentAt: instant(),
    createdAt: instant().notNull(),
  },
  (signup) => [
    uniqueIndex('signups_once_per_spot')
      .on(signup.spotId, signup.email)
      .where(sql`${signup.status} = 'confirmed'`),
    index('signups_spot').on(signup.spotId),
    index('signups_submission').on(signup.submissionId),
    index('signups_email').on(signup.email),
    check('signups_places_positive', sql`${signup.places} >= 1`),
    check('signups_email_lowercase', sql`${signup.email} = lower(${signup.email})`),
  ],
);
export type SignupRow = typeof signups.$inferSelect;
