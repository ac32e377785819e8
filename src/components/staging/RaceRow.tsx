/** One race in a list of the day's races. */

import { dotted } from '../../../domain/wording';
import { lineOf, space } from '../../theme';
import { Badge, Column, Icon, ListRow, NumberTile, Row, Words, type Status } from '../ui';

interface RaceRowProps {
  order: number;
  title: string;
  detail: string;
  statuses: Status[];
  current: boolean;
  open?: boolean;
  height?: number;
  onPress: () => void;
}

export function raceRowHeight(scale: number): number {
  return Math.ceil((lineOf('body') + lineOf('detail') + lineOf('caption')) * scale) + space.wide;
}

export function RaceRow({
  order,
  title,
  detail,
  statuses,
  current,
  open,
  height,
  onPress,
}: RaceRowProps) {
  const lines = height ? 1 : undefined;
  return (
    <ListRow
      label={`Race ${order}: ${dotted([title, detail, ...statuses.map(({ word }) => word)])}`}
      striped={current}
      tone={open ? 'indigo' : undefined}
      height={height}
      onPress={onPress}
    >
      <NumberTile text={String(order)} />
      <Column fill>
        <Words weight="500" numberOfLines={lines}>
          {title}
        </Words>
        <Words size="detail" ink="secondary" numberOfLines={lines}>
          {detail}
        </Words>
        <Row>
          {statuses.map((status) => (
            <Badge key={status.word} bare {...status} />
          ))}
        </Row>
      </Column>
      <Icon name="chevron-forward" size={20} ink="faint" />
    </ListRow>
  );
}
