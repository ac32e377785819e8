/** One rider in the announcer's line-up. */

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatName, plateAndName } from '../../../domain/names';
import type { GateRider } from '../../../domain/staging';
import { dotted } from '../../../domain/wording';
import { PRESENCE } from '../staging/statuses';
import { Badge, Column, ListRow, NumberTile, Row, Words } from '../ui';
import { RiderFacts } from './RiderFacts';

interface LineupRowProps extends GateRider {
  /** Set only when several classes share the gate. */
  className?: string;
  onOpen: (entryId: string) => void;
}

export const LineupRow = memo(function LineupRow({
  pick,
  turn,
  entry,
  racer,
  className,
  onOpen,
}: LineupRowProps) {
  const { hometown, bikeBrand, sponsors, notes } = racer;
  return (
    <ListRow
      label={dotted([plateAndName(racer), hometown, bikeBrand, sponsors, notes])}
      onPress={() => onOpen(entry.id)}
    >
      <Column gap="tight" style={styles.plate}>
        <NumberTile text={racer.number} size="heading" />
        <Words size="caption" ink="faint" centred>
          Pick {turn}
        </Words>
      </Column>
      <Column fill>
        <Words size="plate" weight="700">
          {formatName(racer)}
        </Words>
        <Row wrap>
          {className ? <Badge tone="indigo" icon="flag-outline" word={className} /> : null}
          {pick.presence === 'noShow' && <Badge {...PRESENCE.noShow} />}
        </Row>
        <RiderFacts racer={racer} lines={2} />
      </Column>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  plate: { alignSelf: 'flex-start' },
});
