import type { SQL } from 'drizzle-orm';
import { files } from '../db/schema';
import type { Work } from '../parts';

/** The bytes leave the disk only after the records' deletion has committed. */
export async function deleteFiles(work: Work, which: SQL): Promise<void> {
  for (const { storageKey } of await work.tx
    .delete(files)
    .where(which)
    .returning({ storageKey: files.storageKey })) {
    if (storageKey) work.afterCommit(() => work.fileStore.remove(storageKey));
  }
}
