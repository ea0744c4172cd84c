// Keeps what this version stores, in a folder named after it: `npm run fixture`, as the last step of a release.
// The folders of released versions are never made again.
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import manifest from '../../../package.json';
import { startBunting } from '../../support/bunting';
import { runOn } from '../support/postgres-tools';
import { tablesOf } from '../support/tables';
import { addEveryKindOfRecord } from './every-kind';

// Comments, and what newer versions of pg_dump write that PostgreSQL 15 and its psql don't all know.
const NOT_PORTABLE = /^(--.*|\\(un)?restrict .*|SET transaction_timeout .*)\n/gm;

async function missingKinds(bunting) {
  const enumValues = await bunting.sql(`
    select format('%I where %I = %L', table_name, column_name, enumlabel) as kind
    from information_schema.columns join pg_type on typname = udt_name join pg_enum on enumtypid = pg_type.oid
    where table_schema = 'public'`);
  const missing = [];
  for (const kind of [...(await tablesOf(bunting)), ...enumValues.map(({ kind }) => kind)]) {
    if ((await bunting.sql(`select from ${kind}`)).length === 0) missing.push(kind);
  }
  return missing;
}

const bunting = await startBunting({ publicUrl: 'https://bunting.example.org' });
try {
  const secrets = await addEveryKindOfRecord(bunting);
  const missing = await missingKinds(bunting);
  if (missing.length > 0) throw new Error(`every-kind.ts must add a record to:\n${missing.join('\n')}`);

  const dump = await runOn(bunting.databaseUrl, 'pg_dump', '--no-owner', '--no-privileges');
  const folder = new URL(`releases/${manifest.version}/`, import.meta.url);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  await writeFile(
    new URL('database.sql', folder),
    dump
      .replace(NOT_PORTABLE, '')
      .replace(/\n{3,}/g, '\n\n')
      .trimStart(),
  );
  await writeFile(new URL('tokens.json', folder), `${JSON.stringify(secrets, null, 2)}\n`);
  await cp(bunting.filesDir, new URL('files', folder), { recursive: true });
} finally {
  await bunting.stop();
}
