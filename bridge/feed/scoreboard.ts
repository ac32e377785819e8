/** Follows an RMonitor feed: which run is on, under what flag, and whose transponder just crossed. */

import type { SeenTransponder } from '../../domain/desktop/api';
import { typedTransponderId } from '../../domain/fields';
import { LIMITS, MINUTE } from '../../domain/limits';
import { plainText, quoted } from '../sheets/plainText';

const NO_RUN = '95';
/** Too short for one run to end and the next to get as far. */
const BRIEF_ABSENCE = MINUTE;

/** Registrations are reused, so what is known of one holds for its run only. */
interface Run {
  /** Absent until the feed first names it, which can take an hour. */
  id?: string;
  name: string;
  transponders: Map<string, string>;
  /** When each registration last crossed, while its transponder is unknown. */
  unclaimed: Map<string, number>;
  raceTime: string;
  heardAt: number;
}

const newRun = (transponders = new Map<string, string>()): Run => ({
  name: '',
  transponders,
  unclaimed: new Map(),
  raceTime: '',
  heardAt: 0,
});

export function scoreboard(warn: (message: string) => void) {
  let run = newRun();
  /** The run from before a break in the feed, until it is clear whether it is still on. */
  let interrupted: Run | undefined;
  let flag = '';

  function keep<Value>(map: Map<string, Value>, registration: string, value: Value): void {
    if (map.size < LIMITS.racersPerEvent || map.has(registration)) map.set(registration, value);
    else
      warn(`A run can have at most ${LIMITS.racersPerEvent} competitors. The rest are left out.`);
  }

  function claim(registration: string): SeenTransponder[] {
    const crossedAt = run.unclaimed.get(registration);
    const transponder = run.transponders.get(registration);
    if (crossedAt === undefined || transponder === undefined) return [];
    run.unclaimed.delete(registration);
    const { data, error } = typedTransponderId.safeParse(transponder);
    if (!error) return [{ transponderId: data, seenAt: new Date(crossedAt).toISOString() }];
    if (transponder)
      warn(`Transponder ${quoted(transponder)} is left out. ${error.issues[0]?.message}`);
    return [];
  }

  function resume(earlier: Run): SeenTransponder[] {
    run.transponders.forEach((id, registration) => keep(earlier.transponders, registration, id));
    run.unclaimed.forEach((at, registration) => keep(earlier.unclaimed, registration, at));
    run = earlier;
    interrupted = undefined;
    return [...run.unclaimed.keys()].flatMap(claim);
  }

  function takeRun(id: string, name: string): SeenTransponder[] {
    const sightings = interrupted?.id === id ? resume(interrupted) : [];
    interrupted = undefined;
    const isAnother = run.id === undefined ? id === NO_RUN : id !== run.id;
    // The competitors that were sent between runs are those of the run that now starts.
    if (isAnother) run = newRun(run.id === NO_RUN ? run.transponders : undefined);
    run.id = id;
    run.name = id === NO_RUN ? '' : plainText(name || `Run ${id}`);
    return sightings;
  }

  function takeCrossing(registration: string, raceTime: string, now: number): SeenTransponder[] {
    keep(run.unclaimed, registration, now);
    // A race clock that has gone back is another run's.
    if (interrupted && raceTime < interrupted.raceTime) interrupted = undefined;
    const sightings =
      interrupted && now - interrupted.heardAt < BRIEF_ABSENCE
        ? resume(interrupted)
        : claim(registration);
    run.raceTime = raceTime;
    return sightings;
  }

  return {
    /** `run` is undefined before the first $B record and empty between runs. `flag` may be empty. */
    showing: () => ({ run: run.id === undefined ? undefined : run.name, flag }),

    /** Gives the sightings that this record completes. */
    take(record: string[], now: number): SeenTransponder[] {
      const [kind, first = '', second = '', third = '', , fifth = ''] = record;
      run.heardAt = now;
      if (kind === '$B') return takeRun(first, second);
      if (kind === '$J') return takeCrossing(first, third, now);
      if (kind === '$F') flag = plainText(fifth);
      if (kind !== '$A') return [];
      keep(run.transponders, first, third);
      return claim(first);
    },

    loseFeed(): void {
      if (!interrupted || run.transponders.size > 0) [interrupted, run] = [run, newRun()];
      flag = '';
    },
  };
}
