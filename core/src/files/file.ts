import { z } from 'zod';
import { ownIdShape, paragraphs, requiredLine } from '../fields';
import { LIMITS } from '../limits';

const UPLOAD_KINDS = ['contract', 'flyer', 'photo', 'receipt'] as const;
export type UploadKind = (typeof UPLOAD_KINDS)[number];

export const FILE_KINDS = ['note', ...UPLOAD_KINDS] as const;
export type FileKind = (typeof FILE_KINDS)[number];

/** A note or an upload that is kept with an event. */
export const eventFileSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  kind: z.enum(FILE_KINDS),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  noteText: z.string().nullable(),
  addedBy: z.string().nullable(),
});
export type EventFile = z.infer<typeof eventFileSchema>;

const nameField = requiredLine('Enter a name.');
const uploadKindField = z.enum(UPLOAD_KINDS, 'Choose contract, flyer, photo or receipt.');

export const newNoteSchema = z.object({
  ...ownIdShape,
  kind: z.literal('note'),
  name: nameField,
  noteText: paragraphs(),
});
export type NewNote = z.infer<typeof newNoteSchema>;

/** The parts of an upload beside the file itself. */
export const newUploadSchema = z.object({ ...ownIdShape, kind: uploadKindField, name: nameField });
export type NewUpload = z.infer<typeof newUploadSchema>;

export const newFileSchema = z.discriminatedUnion(
  'kind',
  [newNoteSchema, newUploadSchema],
  'Choose note, contract, flyer, photo or receipt.',
);

export const fileChangesSchema = z
  .object({ name: nameField, kind: uploadKindField, noteText: paragraphs() })
  .partial();
export type FileChanges = z.infer<typeof fileChangesSchema>;

export function isImage({ mime }: Pick<EventFile, 'mime'>): boolean {
  return mime.startsWith('image/');
}

/** "340 KB", "1.2 MB". */
export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}

export const FILE_TOO_LARGE = `This file is too large. A file can be at most ${formatSize(LIMITS.uploadBytes)}.`;

export const NO_FILE_CHOSEN = 'Choose a photo or a PDF.';

/** Cuts a name that nobody typed to the length that the server takes, and never through an emoji. */
export function fitFileName(name: string): string {
  return name.slice(0, LIMITS.characters.title).replace(/[\ud800-\udbff]$/, '');
}

const EXTENSIONS: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'text/plain': 'txt',
};

/** What a file is saved as: its name, with no folders in it, and the extension of what it really holds. */
export function downloadName({ name, mime }: Pick<EventFile, 'name' | 'mime'>): string {
  const stem = name
    .replace(/\.(pdf|jpe?g|png|hei[cf]|txt)$/i, '')
    .replace(/^[./\\]+/, '')
    .replace(/[/\\]/g, '-');
  return `${stem || 'file'}.${EXTENSIONS[mime]}`;
}
