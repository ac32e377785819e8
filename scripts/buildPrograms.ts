/** Bundles the server and the two commands, each into one file that needs only Node. */

import { cp } from 'node:fs/promises';
import { build } from 'esbuild';
import { requireOnlyShipped } from './shippedSources';

export async function buildPrograms(folder: string): Promise<void> {
  const { metafile } = await build({
    entryPoints: {
      server: 'server/main.ts',
      'desktop-key': 'server/desktopKey.ts',
      bridge: 'bridge/main.ts',
    },
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    metafile: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Bundled CommonJS packages still call `require` for Node's own modules.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
  });
  requireOnlyShipped(Object.keys(metafile.inputs));
  await cp('server/migrations', `${folder}/migrations`, { recursive: true });
}
