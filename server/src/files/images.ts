import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { LIMITS } from '@bunting/core';
import sharp, { type Sharp } from 'sharp';
import { invalidField, Refusal } from '../http/refusal';
import { HEIC_WORKER } from '../locations';

const THUMBNAIL_SIDE = 144;

// Each image is read once, so a cache would only hold on to memory.
sharp.cache(false);

interface DecodedHeic {
  width: number;
  height: number;
  /** Missing when there are too many pixels. */
  data?: Uint8ClampedArray;
}

function tooManyPixels(): Refusal {
  return invalidField('file', `An image can have at most ${LIMITS.imagePixels / 1_000_000} megapixels.`);
}

/** sharp can't decode HEIC, and the decoder that can would stall every request. Its memory goes with its thread. */
export async function openHeic(path: string): Promise<Sharp> {
  const worker = new Worker(HEIC_WORKER, {
    workerData: { path, maxPixels: LIMITS.imagePixels },
    execArgv: [],
  });
  const [{ width, height, data }] = (await once(worker, 'message')) as [DecodedHeic];
  await worker.terminate();
  if (!data) throw tooManyPixels();
  return sharp(data, { raw: { width, height, channels: 4 } }).flatten({ background: 'white' });
}

export async function openImage(path: string): Promise<Sharp> {
  // Some cameras write JPEGs that draw a harmless warning, which sharp would refuse by default.
  const image = sharp(path, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > LIMITS.imagePixels) throw tooManyPixels();
  return image;
}

/** Draws an image anew within the size limit, which also leaves its location and other metadata behind. */
export async function redraw(opening: Promise<Sharp>, format: 'jpeg' | 'png'): Promise<Buffer> {
  try {
    return await (
      await opening
    )
      .resize(LIMITS.imageLongSide, LIMITS.imageLongSide, { fit: 'inside', withoutEnlargement: true })
      .autoOrient()
      .toFormat(format)
      .toBuffer();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalidField('file', 'This image is damaged or cut off. Take or save it again.');
  }
}

export function drawThumbnail(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}
