// No upload is trusted: its type comes from its bytes, and an image is kept only as drawn anew.
import { readFile, stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import { invalidField, Refusal } from '../http/refusal';
import { openHeic, openImage, redraw } from './images';

export interface Content {
  mime: string;
  bytes: Buffer;
}

/** What to store for the upload at a path. */
export async function vetUpload(path: string): Promise<Content> {
  if ((await stat(path)).size === 0) throw invalidField('file', 'This file is empty.');

  const { mime = 'unknown' } = (await fileTypeFromFile(path)) ?? {};
  switch (mime) {
    case 'application/pdf':
      return { mime, bytes: await readFile(path) };
    case 'image/jpeg':
      return { mime, bytes: await redraw(openImage(path), 'jpeg') };
    case 'image/png':
      return { mime, bytes: await redraw(openImage(path), 'png') };
    case 'image/heic':
    case 'image/heif':
      return { mime: 'image/jpeg', bytes: await redraw(openHeic(path), 'jpeg') };
    default: {
      const message = "This file isn't a JPEG, PNG, HEIC or PDF.";
      throw new Refusal(415, 'unsupported_file', message, { file: message });
    }
  }
}
