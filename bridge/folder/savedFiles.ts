/** Tells when the operator's files have been saved again, and waits for their writer to finish. */

import { statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { FILES } from './layout';
import { listFiles } from './listFiles';
import { readSaved, Unopened, type SavedText } from './readSaved';

export interface SavedFile {
  file: string;
  read(): SavedText;
}

const QUIET_MILLISECONDS = 100;
const MOST_PAUSES = 10;

const statsOf = (folder: string, file: string) =>
  statSync(join(folder, file), { throwIfNoEntry: false });

/** Differs after each save. Empty where there is no such file. */
export function saveMark(folder: string, file: string): string {
  const stats = statsOf(folder, file);
  return stats ? [file, stats.ino, stats.size, stats.mtimeMs, stats.ctimeMs].join(' ') : '';
}

/** For a second at most. Many programs save by taking the old file away first. */
async function writersDone(folder: string, files: string[], expected: string[]): Promise<void> {
  function ageOf(file: string): number {
    const stats = statsOf(folder, file);
    if (stats) return Math.abs(Date.now() - stats.mtimeMs);
    return expected.includes(file) ? 0 : Infinity;
  }
  for (let pauses = 0; pauses < MOST_PAUSES; pauses += 1) {
    const youngest = Math.min(...[...files, ...expected].map(ageOf));
    if (youngest >= QUIET_MILLISECONDS) return;
    await pause(QUIET_MILLISECONDS - youngest + 1);
  }
}

export function folderWatch(folder: string) {
  let seen: ReturnType<typeof glance> | undefined;

  function glance() {
    const lists = listFiles(folder);
    const lineupsMark = saveMark(folder, FILES.lineups);
    return {
      lists,
      files: lineupsMark ? [...lists, FILES.lineups] : lists,
      listsMark: [FILES.event, ...lists].map((file) => saveMark(folder, file)).join('\n'),
      lineupsMark,
    };
  }

  /** Nothing while nothing has been saved. The same saves come again until `done` is called. */
  async function look(anyway: boolean) {
    const first = glance();
    if (!anyway && first.listsMark === seen?.listsMark && first.lineupsMark === seen.lineupsMark)
      return undefined;
    await writersDone(folder, first.files, seen?.files ?? []);

    const now = glance();
    let allOpened = true;
    const savedFile = (file: string): SavedFile => ({
      file,
      read() {
        try {
          return readSaved(join(folder, file));
        } catch (error) {
          allOpened &&= !(error instanceof Unopened);
          throw error;
        }
      },
    });
    return {
      lists: now.lists.map(savedFile),
      listsChanged: now.listsMark !== seen?.listsMark,
      lineups: now.lineupsMark ? savedFile(FILES.lineups) : undefined,
      lineupsMark: now.lineupsMark,
      done: () => void (seen = allOpened ? now : undefined),
    };
  }

  /** Stops the bridge's own write of lineups.csv from counting as a save. Returns its `saveMark`. */
  function ignoreOwnLineupsWrite(): string {
    const lineupsMark = saveMark(folder, FILES.lineups);
    seen &&= { ...seen, lineupsMark, files: [...seen.lists, FILES.lineups] };
    return lineupsMark;
  }

  return { look, ignoreOwnLineupsWrite };
}
