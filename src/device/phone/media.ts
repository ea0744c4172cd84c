import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import type { Media } from '../media';
import { askForCamera, choosePdf, PHOTO_QUALITY, withinSizeLimit } from '../pickers';
import { openPrintDialog } from './printing';

// Worked out at each use and never stored, since iOS moves an app's folders when it is updated.
const copiesFolder = (): Directory => new Directory(Paths.document, 'uploads');
const copyOf = (id: string): File => new File(copiesFolder(), id);

export const media: Media = {
  askForCamera,
  openSettings,
  choosePdf,

  // The system's picker hands over only the chosen photo, so it needs no permission.
  async choosePhoto() {
    const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
    return asset && { uri: asset.uri, name: asset.fileName ?? 'Photo', mime: asset.mimeType ?? 'image/jpeg' };
  },

  async shrink({ uri, name, mime }) {
    const format = mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const context = ImageManipulator.manipulate(uri);
    // Measured as drawn, since a picker may give a turned photo's sides the wrong way round.
    const original = await context.renderAsync();
    const shrunk = await context.resize(withinSizeLimit(original)).renderAsync();
    const saved = await shrunk.saveAsync({ format, compress: PHOTO_QUALITY });
    for (const nativeObject of [context, original, shrunk]) nativeObject.release();
    return { uri: saved.uri, name, mime: `image/${format}` };
  },

  async keepCopy(id, { uri }) {
    copiesFolder().create({ idempotent: true });
    // Not `copy`, which on Android makes an empty file of a document that its provider streams.
    copyOf(id).write(await new File(uri).bytes());
  },

  async copyAsFormPart(id, mime) {
    const { exists, uri } = copyOf(id);
    // React Native's FormData reads a part of this shape from the disk itself.
    return exists ? ({ uri, name: id, type: mime } as unknown as Blob) : undefined;
  },

  async discardCopy(id) {
    const copy = copyOf(id);
    if (copy.exists) copy.delete();
  },

  // The print preview is the one PDF viewer that both systems have built in.
  async viewPdf(content) {
    const file = new File(Paths.cache, 'preview.pdf');
    file.create({ overwrite: true });
    file.write(content);
    await openPrintDialog({ uri: file.uri });
  },
};
