import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';

/** One row for each use of something that is limited by the hour, such as asking for a sign-in code. */
export const quotaUses = pgTable(
  'quota_uses',
  { id: primaryId(), key: text().notNull(), usedAt: instant().notNull() },
  (use) => [index('quota_uses_key').on(use.key, use.usedAt)],
);
