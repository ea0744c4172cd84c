import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { writePdf } from '../../dev/demo/papers';

export const PDF = writePdf(['Receipt']).bytes;

/** 2400×1600, made with `convert -size 1200x1600 xc:red xc:blue +append red-and-blue.heic`. */
export const HEIC = readFileSync(new URL('../fixtures/red-and-blue.heic', import.meta.url));

export function pdfOfSize(bytes) {
  return Buffer.concat([PDF, Buffer.alloc(bytes - PDF.length, ' ')]);
}

/** A picture whose left half is red and whose right half is blue. */
export function redAndBlue(width, height) {
  return sharp({ create: { width: width / 2, height, channels: 3, background: 'red' } }).extend({
    right: width / 2,
    background: 'blue',
  });
}

/** An image's format and size, and whether its top right and bottom left corners are red or blue. */
export async function describeImage(bytes) {
  const { format, width, height } = await sharp(bytes).metadata();
  async function colorAt(left, top) {
    const [red, , blue] = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
    return red > blue ? 'red' : 'blue';
  }
  return {
    format,
    width,
    height,
    topRight: await colorAt(width - 1, 0),
    bottomLeft: await colorAt(0, height - 1),
  };
}

/** Gives the server's answer as it is. */
export function upload(member, event, bytes = PDF, { filename = 'receipt.pdf', ...parts } = {}) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'application/pdf' }), filename);
  for (const [part, value] of Object.entries({ kind: 'receipt', ...parts })) form.append(part, value);
  return member.send('POST', `${event.path}/files`, form);
}

/** In a browser test: answers the file dialog that a button opens, and waits until the form holds the file. */
export async function chooseFile(page, source, name, buffer) {
  const button = (label) => page.getByRole('dialog').getByRole('button', { name: label, exact: true });
  const [dialog] = await Promise.all([page.waitForEvent('filechooser'), button(source).click()]);
  await dialog.setFiles({ name, buffer, mimeType: '' });
  await button(`Remove ${name}`).waitFor();
}
