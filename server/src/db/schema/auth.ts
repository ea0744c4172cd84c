import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    email: text().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (token) => [index('tokens_email').on(token.email), index('tokens_last_used').on(token.lastUsedAt)],
);
