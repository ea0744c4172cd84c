// Bundles the server with core/ into dist/. Libraries stay in node_modules.
import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: { main: 'src/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@bunting/core'),
});
