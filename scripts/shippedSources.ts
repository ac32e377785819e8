/** Fails a build whose bundle holds anything that is not the product. */

import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

const NOT_SHIPPED = /^\/?((dev|test|bench|scripts)\/|(?!node_modules\/)\w+\/.*\.test\.tsx?$)/;

/** `sources` are the files that went into a bundle, from the project's root. */
export function requireOnlyShipped(sources: string[]): void {
  // Every bundle has the domain in it, so without it these paths are not what they are taken for.
  if (!sources.some((source) => /^\/?domain\//.test(source)))
    throw new Error("The bundle's sources could not be listed");
  const strays = sources.filter((source) => NOT_SHIPPED.test(source));
  if (strays.length > 0) throw new Error(`A shipped bundle holds ${strays.join(', ')}`);
}

/** Checks an Expo export by its source maps, then deletes them. */
export async function checkExport(folder: string): Promise<void> {
  const maps = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.map'));
  const sources: string[] = [];
  for (const map of maps) {
    sources.push(
      ...(JSON.parse(await readFile(join(folder, map), 'utf8')) as { sources: string[] }).sources,
    );
    await rm(join(folder, map));
  }
  requireOnlyShipped(sources);
}
