/** Who is missing from a gate. Its height is fixed, so the rows under it never shift. */

import { groupBy } from '../../../domain/collections';
import type { Presence } from '../../../domain/records';
import type { GateRider } from '../../../domain/staging';
import { dotted } from '../../../domain/wording';
import { useLayout } from '../../hooks';
import { lineOf } from '../../theme';
import { Column, Meter, Words } from '../ui';

interface GateSummaryProps {
  riders: GateRider[];
}

const LINES = 2;

export function GateSummary({ riders }: GateSummaryProps) {
  const { scale } = useLayout();
  const byPresence = groupBy(riders, ({ pick }) => pick.presence);
  const present = byPresence.get('present')?.length ?? 0;

  function plates(title: string, presence: Presence) {
    const marked = byPresence.get(presence);
    return marked && `${title}: ${marked.map(({ racer }) => racer.number).join(', ')}`;
  }

  return (
    <Column gap="tight">
      <Meter label="Riders present" value={present} of={riders.length} />
      <Words
        size="detail"
        ink="secondary"
        numberOfLines={LINES}
        style={{ minHeight: LINES * lineOf('detail') * scale }}
      >
        <Words size="detail" weight="700">
          {present} of {riders.length} present.{' '}
        </Words>
        {dotted([plates('No-show', 'noShow'), plates('Missing', 'unknown')]) ||
          'Nobody is missing.'}
      </Words>
    </Column>
  );
}
