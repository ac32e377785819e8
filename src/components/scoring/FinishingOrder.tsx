/** The sheet as a list, where it is corrected: tap a line for its menu, or drag it by the handle. */

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { finishLabel } from '../../../domain/announcing';
import type { ResultRow } from '../../../domain/records';
import { counted } from '../../../domain/wording';
import type { Scoring } from '../../hooks';
import { space, target } from '../../theme';
import { PRESENCE } from '../staging/statuses';
import { Button, Column, Icon, pageStyles, SectionLabel, type Status } from '../ui';
import { PlaceMenu } from './PlaceMenu';
import { ScoredRow } from './ScoredRow';
import { SheetNotices } from './SheetNotices';

interface FinishingOrderProps {
  scoring: Scoring;
}

const MISSING: Status = { icon: 'alert-circle', word: 'Missing', tone: 'red' };
const REMOVED: Status = { icon: 'alert-circle', word: 'No longer in this moto', tone: 'red' };
const MUDDY: Status = { icon: 'help-circle', word: 'Tap to name', tone: 'amber' };

export function FinishingOrder({ scoring }: FinishingOrderProps) {
  const { rows, missing, muddy, removed, blocked, mark } = scoring;
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [menuFor, setMenuFor] = useState<string>();
  const noShows = missing
    .filter(({ pick }) => pick.presence === 'noShow')
    .map(({ entry }) => entry.id);

  function lineOf(row: ResultRow) {
    const id = row.entryId;
    const note = muddy.includes(id) ? MUDDY : undefined;
    return {
      id,
      standing: finishLabel(row),
      note: removed.includes(id) ? REMOVED : note,
      onPress: () => setMenuFor(id),
    };
  }

  const unplaced = missing.length > 0 && (
    <Column gap="snug">
      <SectionLabel title="Not placed yet" />
      {noShows.length > 0 && (
        <Button
          large
          look="outlined"
          title={`Flag ${counted(noShows.length, 'no-show')} as DNS`}
          onPress={() => mark({ kind: 'flag', ids: noShows, flag: 'dns' })}
        />
      )}
      {missing.map(({ entry: { id } }) => {
        const note = noShows.includes(id) ? PRESENCE.noShow : undefined;
        return (
          <ScoredRow
            key={id}
            id={id}
            standing=""
            note={blocked ? MISSING : note}
            onPress={() => setMenuFor(id)}
          />
        );
      })}
    </Column>
  );

  return (
    <GestureHandlerRootView>
      <Animated.ScrollView
        ref={scroller}
        contentContainerStyle={[pageStyles.column, pageStyles.scrolled, styles.sheet]}
      >
        <SheetNotices scoring={scoring} />
        {blocked && unplaced}
        {rows.length > 0 && <SectionLabel title="Finishing order" />}
        <Sortable.Grid
          columns={1}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          rowGap={space.snug}
          scrollableRef={scroller}
          data={rows.filter((row) => row.place !== null)}
          keyExtractor={(row) => row.entryId}
          onDragEnd={({ key, toIndex }) => mark({ kind: 'insert', id: key, place: toIndex + 1 })}
          renderItem={({ item }) => (
            <ScoredRow
              {...lineOf(item)}
              trailing={
                <Sortable.Handle>
                  {/* A screen reader moves a line from its menu instead. */}
                  <View role="img" aria-label={`Drag ${finishLabel(item)}`} style={styles.handle}>
                    <Icon name="reorder-three-outline" />
                  </View>
                </Sortable.Handle>
              }
            />
          )}
        />
        {rows.map((row) => row.place === null && <ScoredRow key={row.entryId} {...lineOf(row)} />)}
        {!blocked && unplaced}
      </Animated.ScrollView>
      {menuFor ? (
        <PlaceMenu id={menuFor} scoring={scoring} onClose={() => setMenuFor(undefined)} />
      ) : null}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: space.snug, paddingTop: space.snug },
  handle: {
    width: target.gloved,
    height: target.gloved,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
