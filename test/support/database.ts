import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase, urlOfDatabase } from '../../dev/server/postgres';

export async function createEmptyDatabase() {
  const name = `bunting_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(name);
  return { name, url: urlOfDatabase(name), drop: () => dropDatabase(name) };
}
