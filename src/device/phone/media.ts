import { File, Paths } from 'expo-file-system';
import type { Media } from '../media';

export const media: Media = {
  discardCopy: async (id) => new File(Paths.document, 'uploads', id).delete(),
};
