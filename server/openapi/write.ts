import { mkdir, writeFile } from 'node:fs/promises';
import { describeApi } from './describe-api';

const docs = new URL('../../docs/', import.meta.url);
await mkdir(docs, { recursive: true });
await writeFile(new URL('openapi.json', docs), await describeApi());
