// src/ and dist/ lie side by side, so these hold for the source and for the bundle.
import { fileURLToPath } from 'node:url';

export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_APP_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));
export const ASSETS_DIR = fileURLToPath(new URL('../assets', import.meta.url));
export const HEIC_WORKER = fileURLToPath(new URL('../workers/decode-heic.js', import.meta.url));
