/** A rider's membership and transponder statuses, each with its reasons. */

import type { Listing } from '../../../domain/entryList';
import { can } from '../../../domain/permissions';
import { membershipReasons, transponderReasons } from '../../../domain/verdictReasons';
import { useRaceDay } from '../../hooks';
import { MEMBERSHIP, TRANSPONDER } from '../entries/statuses';
import { Column, IconTile, Row, Words } from '../ui';

export function Checks({ entry, racer }: Listing) {
  const { day, role } = useRaceDay();
  const checks = [
    {
      subject: 'Membership',
      ...MEMBERSHIP[entry.membershipStatus],
      reasons: can(role, 'seeCards') ? membershipReasons(day, racer) : [],
    },
    {
      subject: 'Transponder',
      ...TRANSPONDER[entry.transponderStatus],
      reasons: transponderReasons(day, racer),
    },
  ];
  return checks.map(({ subject, icon, word, tone, reasons }) => (
    <Row key={subject} gap="base">
      <IconTile icon={icon} tone={tone} />
      <Column fill>
        <Words weight="600" ink={tone}>
          {subject} {word.toLowerCase()}
        </Words>
        {reasons.length > 0 && (
          <Words size="detail" ink="secondary">
            {reasons.join(' ')}
          </Words>
        )}
      </Column>
    </Row>
  ));
}
