/** One rider on the gate. A tap marks them present, and the menu has the rest. */

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { formatName, type NameFormat } from '../../../domain/names';
import type { GateRider } from '../../../domain/staging';
import { dotted } from '../../../domain/wording';
import { useAppearance, useLayout, usePresence, type Move } from '../../hooks';
import { MOTION_MS, space, target } from '../../theme';
import { checkInStatus } from '../entries/statuses';
import {
  Badge,
  Column,
  Icon,
  ListRow,
  NumberTile,
  Row,
  Touch,
  Words,
  type IconName,
  type Status,
} from '../ui';
import { PRESENCE } from './statuses';

interface PickRowProps extends GateRider {
  nameFormat: NameFormat;
  showFrameNumber: boolean;
  backToBack: boolean;
  sharesPlate: boolean;
  move?: Move;
  onMenu: (pickId: string) => void;
}

const REORDER_TRANSITION = LinearTransition.duration(MOTION_MS);
const BACK_TO_BACK: Status = { icon: 'repeat-outline', word: 'In the race before', tone: 'amber' };
const SHARED_PLATE: Status = { icon: 'copy-outline', word: 'Duplicate number', tone: 'amber' };
const MOVES: Record<Move, { icon: IconName; word: string }> = {
  up: { icon: 'arrow-up', word: 'Moved up' },
  down: { icon: 'arrow-down', word: 'Moved down' },
  added: { icon: 'add', word: 'Just added' },
};

export const PickRow = memo(function PickRow({
  pick,
  turn,
  entry,
  racer,
  move,
  onMenu,
  ...shown
}: PickRowProps) {
  const { textScale } = useAppearance();
  const { isCramped } = useLayout();
  const mark = usePresence();
  const name = formatName(racer, shown.nameFormat);
  const frameNumber = shown.showFrameNumber && (racer.frameNumber || 'No frame number');
  const presence = PRESENCE[pick.presence];
  const presenceTone = pick.presence === 'unknown' ? undefined : presence.tone;
  const flags = [
    checkInStatus(entry.checkedIn),
    ...(shown.backToBack ? [BACK_TO_BACK] : []),
    ...(shown.sharesPlate ? [SHARED_PLATE] : []),
  ];
  const said = [
    frameNumber,
    presence.word,
    ...flags.map(({ word }) => word),
    move && MOVES[move].word,
  ];

  const statusBadges = (
    <View style={styles.statuses}>
      {/* As wide as its longest word, so that a mark never changes the row's height. */}
      <View style={{ minWidth: 72 * textScale }}>
        <Badge bare {...presence} />
      </View>
      {flags.map((flag) => (
        <Badge key={flag.word} bare {...flag} />
      ))}
    </View>
  );

  return (
    <Animated.View layout={REORDER_TRANSITION}>
      <ListRow
        guarded
        tapGroup="gatePicks"
        label={dotted([`Pick ${turn}: #${racer.number} ${name}`, ...said])}
        tone={move ? 'amber' : presenceTone}
        onPress={() => mark([{ pick, racer }], 'present')}
        trailing={
          <Touch
            label={`Menu for #${racer.number} ${name}`}
            onPress={() => onMenu(pick.id)}
            style={styles.menu}
          >
            <Icon name="ellipsis-vertical" />
          </Touch>
        }
      >
        <Column fill gap="tight">
          <Row>
            <View style={[styles.turn, { minWidth: 22 * textScale }]}>
              <Words size="title" weight="600" ink="secondary">
                {turn}
              </Words>
              {move && <Icon name={MOVES[move].icon} size={16} ink="amber" />}
            </View>
            <NumberTile text={racer.number} />
            <Column fill>
              <Words size="title" weight="600" numberOfLines={2}>
                {name}
              </Words>
              {frameNumber ? (
                <Words size="detail" ink="secondary">
                  {frameNumber}
                </Words>
              ) : null}
              {!isCramped && statusBadges}
            </Column>
          </Row>
          {isCramped && statusBadges}
        </Column>
      </ListRow>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  turn: { alignItems: 'center' },
  statuses: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.tight },
  menu: {
    width: target.standard,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
