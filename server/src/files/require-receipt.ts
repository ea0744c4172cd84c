import { and, eq, ne } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { files } from '../db/schema';
import { invalidField } from '../http/refusal';

/** Checks the upload that an expense names, and keeps it from being deleted until the commit. */
export async function requireReceipt(tx: Queries, eventId: string, fileId: string): Promise<void> {
  const [file] = await tx
    .select({ id: files.id })
    .from(files)
    .where(and(eq(files.id, fileId), eq(files.eventId, eventId), ne(files.kind, 'note')))
    .for('key share');
  if (!file) throw invalidField('receiptFileId', "Choose a photo or a PDF from this event's files.");
}
