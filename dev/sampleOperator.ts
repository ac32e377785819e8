/** The person at the sample day's scoring computer, who only presses the bridge's keys and saves its files. */

import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Papa from 'papaparse';
import { FILES } from '../bridge/folder/layout';
import type { RunningTower } from '../bridge/tower/keepRunning';
import type { SampleFeed } from './sampleFeed';

const LAPS = 4;

export interface SampleShift {
  tower: RunningTower;
  feed: SampleFeed;
  folder: string;
  /** Waits for that many seconds of the sample day. */
  wait(seconds: number): Promise<void>;
}

function ridersIn({ tower }: SampleShift, race: number) {
  const { motos = [], entries = [], racers = [] } = tower.status().roster ?? {};
  const picks = motos.filter((moto) => moto.order === race).flatMap((moto) => moto.picks);
  const starters = picks.filter((pick) => pick.presence !== 'noShow').map((pick) => pick.entryId);
  const racerIds = entries.filter(({ id }) => starters.includes(id)).map((entry) => entry.racerId);
  return racers.filter(({ id }) => racerIds.includes(id));
}

async function swapFirstPicks({ folder }: SampleShift, race: number): Promise<void> {
  const path = join(folder, FILES.lineups);
  const { data } = Papa.parse<Record<string, string>>(await readFile(path, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  const second = data.find((row) => row.Race === String(race) && row.Pick === '2');
  if (second) second.Pick = '1';
  await writeFile(path, `${Papa.unparse(data)}\r\n`);
}

/** One rider in ten misses practice, so that a transponder check can also come out as not seen. */
function runPractice({ tower, feed }: SampleShift): void {
  feed.startRun(
    'Practice',
    tower.status().roster?.racers.filter(({ transponderId }) => !transponderId.endsWith('0')) ?? [],
  );
  feed.lap();
  feed.finish();
}

/** A race takes a minute and a half. After the last one the day starts over. */
export async function runRaces(shift: SampleShift): Promise<never> {
  const { tower, feed, wait } = shift;
  await wait(1);
  runPractice(shift);
  for (;;) {
    const { races, next } = tower.status();
    const race = next ?? races[0];
    if (!race) throw new Error('The sample day has no races.');
    tower.callRace(race.number);
    tower.wake();
    await wait(20);
    if (race.number % 2 === 1) await swapFirstPicks(shift, race.number);
    await wait(25);

    tower.dropGate();
    tower.wake();
    feed.startRun(race.name, ridersIn(shift, race.number));
    for (let lap = 0; lap < LAPS; lap += 1) {
      await wait(10);
      feed.lap();
    }
    feed.finish();
    await wait(5);
  }
}

/** Every fourth result goes back, so that a scorer sees both answers. */
export async function reviewResults({ tower, wait }: SampleShift): Promise<never> {
  for (let reviewed = 0; ;) {
    const { results } = tower.status();
    await wait(3);
    for (const { decide } of results) {
      reviewed += 1;
      const reason = 'The finish line flagger has first and second the other way round.';
      decide(reviewed % 4 === 0 ? { status: 'rejected', reason } : { status: 'accepted' });
      tower.wake();
    }
  }
}
