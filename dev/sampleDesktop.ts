/** The scoring computer of the sample day: a folder and a timing feed, handed to the real bridge. */

import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import Papa from 'papaparse';
import type { DesktopLink } from '../bridge/desktopApi';
import { today } from '../bridge/folder/eventFile';
import { FILES } from '../bridge/folder/layout';
import { keepRunning } from '../bridge/tower/keepRunning';
import { SECOND } from '../domain/limits';
import { startSampleFeed } from './sampleFeed';
import { reviewResults, runRaces } from './sampleOperator';
import { sampleEntries } from './sampleRiders';

/** A list that is already there may hold a developer's edits. */
async function saveSampleList(folder: string): Promise<void> {
  const list = join(folder, FILES.entries, 'entries.csv');
  await mkdir(dirname(list), { recursive: true });
  if (!existsSync(list))
    await writeFile(list, `${Papa.unparse(sampleEntries(new Date().getFullYear()))}\r\n`);
}

/** `second` is how long a second of the sample day lasts. */
export async function startSampleDesktop(
  link: DesktopLink,
  { folder = `.dev/${today()}`, second = SECOND } = {},
) {
  await saveSampleList(folder);
  const feed = await startSampleFeed();
  const tower = await keepRunning({
    link,
    folder,
    answers: { name: 'Sunday Series, Round 6', date: today(), track: 'Cedar Ridge MX' },
    rmonitor: feed.address,
    // Its running commentary would bury the sign-in codes.
    tell() {},
  });
  const { published, trouble } = tower.status();
  if (!published) throw trouble ?? new Error(`Nothing in ${folder} can be published. Delete it.`);

  const dayEnd = new AbortController();
  const wait = (seconds: number) => pause(seconds * second, undefined, { signal: dayEnd.signal });
  const jobs = [runRaces, reviewResults].map((job) =>
    job({ tower, feed, folder, wait }).catch((error: Error) => {
      if (!dayEnd.signal.aborted) console.error(`The sample day has stopped. ${error.message}`);
    }),
  );

  async function stop(): Promise<void> {
    dayEnd.abort();
    await Promise.all(jobs);
    await tower.stop();
    feed.close();
  }
  return { ...published, folder, stop };
}
