/** Builds the browser app, with its service worker, compressed ahead of time. */

import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { runExpo } from './expo';
import { checkExport } from './shippedSources';

const COMPRESSIBLE = /\.(js|json|html|ttf|wasm)$/;

/** Everything is stored on the first visit but the OCR files, which are kept once first used. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,ttf,png,ico,wasm}', 'manifest.json'],
    globIgnores: ['vendor/ocr/**'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    runtimeCaching: [{ urlPattern: /\/vendor\/ocr\//, handler: 'StaleWhileRevalidate' }],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    swDest: join(folder, 'service-worker.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

export async function buildWeb(folder: string): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--source-maps', '--output-dir', folder]);
  await checkExport(folder);
  await writeServiceWorker(folder);

  const files = await readdir(folder, { recursive: true });
  for (const file of files.filter((name) => COMPRESSIBLE.test(name))) {
    const path = join(folder, file);
    await writeFile(`${path}.gz`, gzipSync(await readFile(path), { level: 9 }));
  }
}
