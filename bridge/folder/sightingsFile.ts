/** The sightings that the server has yet to hear of. The feed never repeats a crossing, so they are stored. */

import { join } from 'node:path';
import { z } from 'zod';
import type { SeenTransponder } from '../../domain/desktop/api';
import { FILES, FOLDER_FORMAT } from './layout';
import { readStored, replaceFile } from './storedFiles';

const stored = z.object({
  format: z.literal(FOLDER_FORMAT),
  seenAt: z.record(z.string(), z.string()),
});

export type SightingsFile = ReturnType<typeof openSightings>;

export function openSightings(folder: string) {
  const path = join(folder, FILES.sightings);
  const latest = new Map(Object.entries(readStored(path, stored)?.seenAt ?? {}));
  const save = () =>
    replaceFile(
      path,
      JSON.stringify({ format: FOLDER_FORMAT, seenAt: Object.fromEntries(latest) }),
    );

  return {
    unsent: (): SeenTransponder[] =>
      [...latest].map(([transponderId, seenAt]) => ({ transponderId, seenAt })),
    add(sightings: SeenTransponder[]): void {
      for (const { transponderId, seenAt } of sightings) latest.set(transponderId, seenAt);
      save();
    },
    /** A transponder that has crossed again since stays. */
    strike(sent: SeenTransponder[]): void {
      for (const { transponderId, seenAt } of sent) {
        if (latest.get(transponderId) === seenAt) latest.delete(transponderId);
      }
      save();
    },
  };
}
