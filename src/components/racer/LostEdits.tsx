/** A notice for each edit of this racer that lost to a later one. */

import { where } from '../../../domain/collections';
import { dayAndTime } from '../../../domain/dates';
import { RACER_FIELD_LABELS } from '../../../domain/fields';
import { quotedValue } from '../../../domain/labels';
import { useRaceDay } from '../../hooks';
import { Notice } from '../ui';

interface LostEditsProps {
  racerId: string;
}

const SIDES = { desktop: 'the desktop', staff: 'a phone' };

export function LostEdits({ racerId }: LostEditsProps) {
  const { lostEdits } = useRaceDay().day;
  return where(lostEdits, (lost) => lost.racerId === racerId)
    .sort((a, b) => b.keptAt.localeCompare(a.keptAt))
    .map(({ id, field, keptValue, keptBy, keptAt, lostValue, lostBy }) => (
      <Notice
        key={id}
        tone="amber"
        icon="git-compare-outline"
        title={`${RACER_FIELD_LABELS[field]} was edited twice`}
        body={`Kept ${quotedValue(field, keptValue)} from ${SIDES[keptBy]}, ${dayAndTime(keptAt)}, over the earlier ${quotedValue(field, lostValue)} from ${SIDES[lostBy]}.`}
      />
    ));
}
