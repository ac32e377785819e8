/** Queues in which work waits its turn, and whatever can go together does. */

interface LaneRules<Job, Outcome> {
  /** The most jobs that go together. */
  width: number;
  canShare(a: Job, b: Job): boolean;
  /** Gives each job's outcome, in order. If it fails, it must be safe to run those jobs again. */
  run(jobs: Job[]): Promise<Outcome[]>;
  /** Whether every job in the lane would meet this failure too. */
  blocksLane(failure: unknown): boolean;
}

interface Waiting<Job, Outcome> {
  job: Job;
  alone?: boolean;
  resolve(outcome: Outcome): void;
  reject(failure: unknown): void;
}

export function openLanes<Job, Outcome>(rules: LaneRules<Job, Outcome>) {
  type Lane = Waiting<Job, Outcome>[];
  const lanes = new Map<string, Lane>();

  /** Nobody overtakes, so the group ends at the first job that can't join it. */
  function takeGroup(lane: Lane): Lane {
    const end = lane.findIndex(
      ({ job }, place) =>
        place === rules.width ||
        lane.slice(0, place).some((ahead) => ahead.alone || !rules.canShare(ahead.job, job)),
    );
    return lane.splice(0, end < 0 ? lane.length : end);
  }

  async function clear(name: string, lane: Lane): Promise<void> {
    lanes.set(name, lane);
    while (lane.length > 0) {
      const group = takeGroup(lane);
      try {
        const outcomes = await rules.run(group.map(({ job }) => job));
        outcomes.forEach((outcome, place) => group[place]?.resolve(outcome));
      } catch (failure) {
        if (rules.blocksLane(failure)) {
          for (const waiting of [...group, ...lane.splice(0)]) waiting.reject(failure);
        } else if (group.length === 1) {
          group[0]?.reject(failure);
        } else {
          // Each goes again by itself, so that only the one at fault fails.
          lane.unshift(...group.map((waiting) => ({ ...waiting, alone: true })));
        }
      }
    }
    lanes.delete(name);
  }

  return (name: string, job: Job) =>
    new Promise<Outcome>((resolve, reject) => {
      const waiting = { job, resolve, reject };
      const lane = lanes.get(name);
      if (lane) lane.push(waiting);
      else void clear(name, [waiting]);
    });
}
