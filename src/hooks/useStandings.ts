/** Gives the standing of any moto's result for the signed-in scorer. */

import { useStore } from 'zustand';
import { groupBy } from '../../domain/collections';
import { standingOf, type ResultStanding } from '../../domain/scoring/standing';
import { isUnsent } from '../stores/queuedWrite';
import { useRaceDay } from './useRaceDay';
import { useShift } from './useShift';

export function useStandings(): (motoId: string) => ResultStanding {
  const { userId, outbox, drafts } = useShift();
  const marks = useStore(drafts.store, (state) => state.marks);
  const queue = useStore(outbox.store, (state) => state.writes);
  const results = groupBy(useRaceDay().day.results.values(), (result) => result.motoId);
  const submissions = queue.filter(({ write }) => write.kind === 'submitResult');
  const unsentIds = submissions.filter(isUnsent).map(({ write }) => write.id);

  return (motoId) => {
    const refused = submissions.findLast(
      ({ write, state }) => write.targetId === motoId && state === 'refused',
    );
    return standingOf({
      scorerId: userId,
      results: results.get(motoId) ?? [],
      marks: marks[motoId],
      unsentIds,
      refusal: refused && { at: refused.write.at, reason: refused.reason },
    });
  };
}
