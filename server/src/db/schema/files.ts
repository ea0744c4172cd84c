import { FILE_KINDS } from '@bunting/core';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { belongsTo, insertionOrder, mayPointAt, primaryId } from './columns';
import { events } from './events';
import { members } from './orgs';

export const fileKind = pgEnum('file_kind', FILE_KINDS);

export const files = pgTable(
  'files',
  {
    id: primaryId(),
    eventId: belongsTo(() => events.id),
    position: insertionOrder(),
    kind: fileKind().notNull(),
    name: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    storageKey: text(),
    noteText: text(),
    addedBy: mayPointAt(() => members.id),
  },
  (file) => [
    index('files_event').on(file.eventId),
    check('files_note_or_upload', sql`(${file.noteText} is null) <> (${file.storageKey} is null)`),
  ],
);
export type FileRow = typeof files.$inferSelect;
