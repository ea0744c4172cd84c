// Compresses the exported web app once, so that the server only has to hand the files over.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { WEB_APP_DIR } from './src/locations';

for (const name of await readdir(WEB_APP_DIR, { recursive: true })) {
  if (!/\.(js|css|ttf)$/.test(name)) continue;
  const path = join(WEB_APP_DIR, name);
  const content = await readFile(path);
  await writeFile(`${path}.br`, brotliCompressSync(content));
  await writeFile(`${path}.gz`, gzipSync(content, { level: 9 }));
}
