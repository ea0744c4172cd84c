import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './file-store';

export function createDiskFileStore(folder: string): FileStore {
  const remove = (key: string): Promise<void> => rm(join(folder, key), { force: true });
  return {
    async write(key, content) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      try {
        await writeFile(join(folder, key), content, { mode: 0o600, flush: true });
      } catch (error) {
        // A full disk leaves the part that fitted.
        await remove(key);
        throw error;
      }
    },
    read: async (key) => (await open(join(folder, key))).createReadStream(),
    remove,
  };
}
