import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './file-store';

export function createDiskFileStore(folder: string): FileStore {
  return {
    async write(key, content) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(join(folder, key), content, { mode: 0o600, flush: true });
    },
    read: async (key) => (await open(join(folder, key))).createReadStream(),
    remove: (key) => rm(join(folder, key), { force: true }),
  };
}
