import type { PendingGroup } from '@bunting/core';
import { index, integer, json, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    email: text().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (token) => [index('tokens_email').on(token.email), index('tokens_last_used').on(token.lastUsedAt)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: primaryId(),
    email: text().notNull(),
    hash: text().notNull(),
    wrongTries: integer().notNull().default(0),
    expiresAt: instant().notNull(),
    pendingGroup: json().$type<PendingGroup>(),
  },
  (code) => [index('sign_in_codes_email').on(code.email)],
);
