import type { Media } from '../media';

export const media: Media = { discardCopy: async () => {} };
