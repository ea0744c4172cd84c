import { can, type FileChanges, type FileKind, type NewNote, type NewUpload } from '@bunting/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Caller } from '../auth/guard';
import { hasChanges } from '../db/changes';
import { createOnce } from '../db/create-once';
import type { Queries } from '../db/database';
import { expenses, files, shoppingItems, type FileRow } from '../db/schema';
import { lockEvent } from '../events/lock-event';
import { requireRoom } from '../events/require-room';
import { forbidden, invalidField, notFound } from '../http/refusal';
import type { Work } from '../parts';
import { deleteFiles } from './delete-files';

export interface StoredContent extends Pick<FileRow, 'mime' | 'sizeBytes'> {
  storageKey: string;
}

export function readFiles(db: Queries, which: SQL | undefined): Promise<FileRow[]> {
  return db.select().from(files).where(which).orderBy(files.position);
}

export async function findEventFile(
  db: Queries,
  eventId: string,
  fileId: string,
): Promise<FileRow | undefined> {
  return (await readFiles(db, and(eq(files.eventId, eventId), eq(files.id, fileId))))[0];
}

async function readEventFile(db: Queries, eventId: string, fileId: string): Promise<FileRow> {
  const file = await findEventFile(db, eventId, fileId);
  if (!file) throw notFound('file');
  return file;
}

function noteColumns(noteText: string): Pick<FileRow, 'noteText' | 'mime' | 'sizeBytes'> {
  return { noteText, mime: 'text/plain', sizeBytes: Buffer.byteLength(noteText) };
}

async function hasPurchases(db: Queries, eventId: string, memberId: string): Promise<boolean> {
  const paid = and(eq(expenses.eventId, eventId), eq(expenses.paidBy, memberId));
  const buying = and(eq(shoppingItems.eventId, eventId), eq(shoppingItems.buyerId, memberId));
  return (await db.$count(expenses, paid)) > 0 || (await db.$count(shoppingItems, buying)) > 0;
}

export async function requireRightToAdd(
  db: Queries,
  { member }: Caller,
  eventId: string,
  kind: FileKind,
): Promise<void> {
  if (can(member, 'editPlans') || (kind === 'receipt' && (await hasPurchases(db, eventId, member.id))))
    return;
  throw forbidden('As a viewer, you can only add receipts for your own purchases.');
}

/** Adds a note, or the record of an upload whose bytes are stored. */
export async function recordFile(
  { tx }: Work,
  { member }: Caller,
  eventId: string,
  file: NewNote | (NewUpload & StoredContent),
): Promise<FileRow> {
  await lockEvent(tx, eventId, 'share');
  const fileId = await createOnce(
    tx,
    { table: files, id: file.id, parent: eq(files.eventId, eventId) },
    async (id) => {
      await requireRoom(tx, eventId, 'files');
      const columns = file.kind === 'note' ? { ...file, ...noteColumns(file.noteText) } : file;
      await tx.insert(files).values({ ...columns, id, eventId, addedBy: member.id });
    },
  );
  return readEventFile(tx, eventId, fileId);
}

export async function changeFile(
  { tx }: Work,
  eventId: string,
  fileId: string,
  changes: FileChanges,
): Promise<FileRow> {
  await lockEvent(tx, eventId, 'share');
  const isNote = (await readEventFile(tx, eventId, fileId)).kind === 'note';
  const newText = changes.noteText !== undefined && noteColumns(changes.noteText);
  if (isNote && changes.kind) throw invalidField('kind', "A note can't be tagged as something else.");
  if (!isNote && newText) throw invalidField('noteText', 'Only a note has text to change.');

  if (hasChanges(changes))
    await tx
      .update(files)
      .set({ ...changes, ...newText })
      .where(eq(files.id, fileId));
  return readEventFile(tx, eventId, fileId);
}

export async function deleteFile(work: Work, eventId: string, fileId: string): Promise<void> {
  await lockEvent(work.tx, eventId, 'share');
  await readEventFile(work.tx, eventId, fileId);
  await deleteFiles(work, eq(files.id, fileId));
}
