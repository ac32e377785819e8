/** One bridge to a folder. The claim is a local socket, so it ends with its process however that ends. */

import { hash } from 'node:crypto';
import { once } from 'node:events';
import { realpathSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export class FolderInUse extends Error {}

async function isAnswered(address: string): Promise<boolean> {
  const caller = connect(address);
  const answered = await once(caller, 'connect').then(Boolean, () => false);
  caller.destroy();
  return answered;
}

/** Gives the function that releases the folder. */
export async function claimFolder(folder: string): Promise<() => void> {
  const name = `gatehand-${hash('sha256', realpathSync(folder)).slice(0, 16)}`;
  const isPipe = process.platform === 'win32';
  const address = join(isPipe ? '\\\\?\\pipe' : tmpdir(), name);
  if (await isAnswered(address)) {
    throw new FolderInUse(`Another bridge is already running on ${folder}.`);
  }
  if (!isPipe) rmSync(address, { force: true });
  const claim = createServer((caller) => caller.destroy()).unref();
  await once(claim.listen(address), 'listening');
  return () => void claim.close();
}
