/** One entry in the list, with check-in one tap away. */

import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatName, plateAndName } from '../../../domain/names';
import type { Entry, Racer } from '../../../domain/records';
import { useAppearance, usePlaces } from '../../hooks';
import { lineOf, space } from '../../theme';
import { Badge, Column, Icon, ListRow, NumberTile, Touch, Words } from '../ui';
import { checkInStatus, MEMBERSHIP, TRANSPONDER } from './statuses';

interface EntryRowProps {
  entry: Entry;
  racer: Racer;
  className: string;
  height: number;
  /** For a narrow row: one verification status a line, and an initial for the first name. */
  stacked: boolean;
  onCheckIn: (racer: Racer, entry: Entry) => void;
}

export function entryRowHeight(scale: number, stacked: boolean): number {
  const lines = lineOf('body') + lineOf('detail') + lineOf('caption') * (stacked ? 2 : 1);
  return Math.ceil(lines * scale) + space.wide;
}

export const EntryRow = memo(function EntryRow({
  entry,
  racer,
  className,
  height,
  stacked,
  onCheckIn,
}: EntryRowProps) {
  const { palette } = useAppearance();
  const places = usePlaces();
  const who = `${plateAndName(racer)}, ${className}`;
  const membership = MEMBERSHIP[entry.membershipStatus];
  const transponder = TRANSPONDER[entry.transponderStatus];
  const checkIn = checkInStatus(entry.checkedIn);

  // Once checked in this is no longer a button, so a second tap can't undo the first.
  const trailing = entry.checkedIn ? (
    <View
      style={[styles.checkIn, { backgroundColor: palette.greenWash, borderColor: palette.rule }]}
    >
      <Icon name={checkIn.icon} ink="green" />
      <Words size="caption" weight="600" ink="green" centred>
        {checkIn.word}
      </Words>
    </View>
  ) : (
    <Touch
      guarded
      label={`Check in ${who}`}
      onPress={() => onCheckIn(racer, entry)}
      style={[styles.checkIn, { backgroundColor: palette.indigoWash, borderColor: palette.rule }]}
    >
      <Icon name="log-in-outline" ink="indigo" />
      <Words size="caption" weight="600" ink="indigo" centred>
        Check in
      </Words>
    </Touch>
  );

  return (
    <ListRow
      label={`${who}. ${checkIn.word}. Membership ${membership.word}. Transponder ${transponder.word}.`}
      onPress={() => router.push(places.entry(entry.id))}
      height={height}
      trailing={trailing}
    >
      <NumberTile text={racer.number} />
      <Column fill>
        <Words weight="500" numberOfLines={1}>
          {formatName(racer, stacked ? 'initialLast' : 'firstLast')}
        </Words>
        <Words size="detail" ink="secondary" numberOfLines={1}>
          {className}
        </Words>
        <View style={!stacked && styles.sideBySide}>
          <Badge bare {...membership} />
          <Badge bare {...transponder} />
        </View>
      </Column>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: space.snug },
  checkIn: {
    width: 76,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
  },
});
