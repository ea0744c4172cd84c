import type { Readable } from 'node:stream';

/** Where uploads' bytes live, by a random key. */
export interface FileStore {
  write(key: string, content: Uint8Array): Promise<void>;
  read(key: string): Promise<Readable>;
  remove(key: string): Promise<void>;
}
