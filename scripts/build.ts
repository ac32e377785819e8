/** Builds dist/: the server, the two commands and the browser app. It runs with only Node. */

import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { buildWeb } from './buildWeb';

await rm('dist', { recursive: true, force: true });

await build({
  entryPoints: {
    server: 'server/main.ts',
    'desktop-key': 'server/desktopKey.ts',
    bridge: 'bridge/main.ts',
  },
  outdir: 'dist',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Bundled CommonJS packages still call `require` for Node's own modules.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
});
await cp('server/migrations', 'dist/migrations', { recursive: true });
await buildWeb('dist/web');
