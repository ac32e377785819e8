/** Builds the browser app, compressed ahead of time. */

import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { runExpo } from './expo';

const COMPRESSIBLE = /\.(js|json|html|ttf|wasm)$/;

export async function buildWeb(folder: string): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', folder]);

  const files = await readdir(folder, { recursive: true });
  for (const file of files.filter((name) => COMPRESSIBLE.test(name))) {
    const path = join(folder, file);
    await writeFile(`${path}.gz`, gzipSync(await readFile(path), { level: 9 }));
  }
}
