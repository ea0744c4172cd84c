// From a multipart request to a stored file with its record.
import { randomUUID } from 'node:crypto';
import { FILE_TOO_LARGE, LIMITS, NO_FILE_CHOSEN, type EventFile, type NewUpload } from '@bunting/core';
import type { FastifyMultipartOptions, MultipartFields, SavedMultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { invalidField, Refusal } from '../http/refusal';
import { findEventFile, recordFile, type StoredContent } from './files';
import { storageFailure } from './storage-failure';
import { vetUpload } from './vet-upload';

export const MULTIPART_OPTIONS: FastifyMultipartOptions = {
  limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 10, fieldSize: LIMITS.bodyBytes },
  throwFileSizeLimit: false,
  // The name is only ever text, so it is kept whole.
  preservePath: true,
};

// Uploads wait in temporary files, and only one is in memory at a time.
const inTurn = pLimit(1);

function tooLarge(): Refusal {
  return new Refusal(413, 'too_large', FILE_TOO_LARGE, { file: FILE_TOO_LARGE });
}

function spooledFile(request: FastifyRequest): SavedMultipartFile {
  const [spooled] = request.savedRequestFiles ?? [];
  if (!spooled) throw invalidField('file', NO_FILE_CHOSEN);
  return spooled;
}

/** Spools the file to a temporary one, which goes with the response, and makes the other parts the body. */
export async function readMultipart(request: FastifyRequest): Promise<void> {
  if (!request.isMultipart()) return;
  if (Number(request.headers['content-length']) > LIMITS.uploadBytes + LIMITS.bodyBytes) throw tooLarge();
  const { values } = await request.saveRequestFiles().catch((error: NodeJS.ErrnoException) => {
    if (error.syscall) throw storageFailure(request, error);
    throw new Refusal(400, 'bad_request', "We couldn't read this upload. Send one file, and its kind.");
  });
  const fields = Object.values(values as MultipartFields)
    .flat()
    .flatMap((part) => (part?.type === 'field' ? [[part.fieldname, part.value] as const] : []));
  const parts = Object.fromEntries(fields);
  if (parts.kind === 'note')
    throw invalidField('kind', 'A note is text. Tag an upload as contract, flyer, photo or receipt.');
  request.body = { name: spooledFile(request).filename, ...parts };
}

async function storeContent(request: FastifyRequest, path: string): Promise<StoredContent> {
  const { mime, bytes } = await vetUpload(path);
  const storageKey = randomUUID();
  await request.server.parts.fileStore.write(storageKey, bytes).catch((error: unknown) => {
    throw storageFailure(request, error);
  });
  return { storageKey, mime, sizeBytes: bytes.length };
}

export async function receiveUpload(
  request: FastifyRequest,
  eventId: string,
  upload: NewUpload,
): Promise<EventFile> {
  const { caller, server } = request;
  const spooled = spooledFile(request);
  if (spooled.file.truncated) throw tooLarge();

  const firstTry = upload.id && (await findEventFile(server.parts.db, eventId, upload.id));
  if (firstTry) return firstTry;

  // The bytes are stored first, so that no record is ever without them.
  const stored = await inTurn(() => storeContent(request, spooled.filepath));
  let isRecorded = false;
  try {
    return await server.transact(async (work) => {
      const file = await recordFile(work, caller, eventId, { ...upload, ...stored });
      // A retry that overlapped its first try gets that record, which has its own bytes.
      isRecorded = file.storageKey === stored.storageKey;
      return file;
    });
  } finally {
    if (!isRecorded) await server.parts.fileStore.remove(stored.storageKey);
  }
}
