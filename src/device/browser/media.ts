import { del, get, set } from 'idb-keyval';
import type { Media } from '../media';
import { askForCamera, chooseDocument, choosePdf, PHOTO_QUALITY, withinSizeLimit } from '../pickers';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const media: Media = {
  askForCamera,
  choosePdf,
  // Not the image picker, which throws on a HEIC where the system doesn't know that type.
  choosePhoto: () => chooseDocument(['image/jpeg', 'image/png', '.heic', '.heif']),

  async shrink(photo) {
    const original = await createImageBitmap(await readBlob(photo.uri)).catch(() => undefined);
    // Most browsers can't draw a HEIC. The server converts it, or says what is wrong with the file.
    if (!original) return photo;

    const { width, height } = withinSizeLimit(original);
    const canvas = new OffscreenCanvas(width, height);
    const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(original, 0, 0, width, height);
    original.close();

    const mime = photo.mime === 'image/png' ? photo.mime : 'image/jpeg';
    const shrunk = await canvas.convertToBlob({ type: mime, quality: PHOTO_QUALITY });
    return { uri: URL.createObjectURL(shrunk), name: photo.name, mime };
  },

  // As bytes, since a picked file's Blob is only a pointer to a file that may be moved.
  keepCopy: async (id, { uri }) => set(id, await (await fetch(uri)).arrayBuffer()),

  async copyAsFormPart(id, mime) {
    const bytes = await get<ArrayBuffer>(id);
    return bytes && new Blob([bytes], { type: mime });
  },

  discardCopy: (id) => del(id),

  async viewPdf(content) {
    window.open(URL.createObjectURL(new Blob([content], { type: 'application/pdf' })));
  },
};
