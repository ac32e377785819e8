/** A gate's riders in pick order. A reorder slides the rows and marks the ones that moved. */

import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { className } from '../../../domain/labels';
import { requireRow } from '../../../domain/raceDay';
import { ridersIn, sharingPlates, type Gate, type GateRider } from '../../../domain/staging';
import { useGates, useMoves, useRaceDay, useSettings, useSteadyOrder } from '../../hooks';
import { MOTION_MS, space } from '../../theme';
import { Column, pageStyles, SectionLabel } from '../ui';
import { PickMenu } from './PickMenu';
import { PickRow } from './PickRow';

interface PickListProps {
  gate: Gate;
  riders: GateRider[];
}

const SLIDE = LinearTransition.duration(MOTION_MS);

const pickIdOf = ({ pick }: GateRider) => pick.id;

export function PickList({ gate, riders }: PickListProps) {
  const { day } = useRaceDay();
  const { previous } = useGates().around(gate);
  const { nameFormat, showFrameNumber } = useSettings();
  const { items, touchProps } = useSteadyOrder(riders, pickIdOf);
  const moves = useMoves(items.map(pickIdOf));
  const [menuFor, setMenuFor] = useState<string>();

  const justRaced = useMemo(
    () => new Set(ridersIn(day, previous?.motos ?? []).map(({ racer }) => racer.id)),
    [day, previous],
  );
  const twins = sharingPlates(items);
  const inMenu = riders.find(({ pick }) => pick.id === menuFor);

  return (
    <>
      <ScrollView contentContainerStyle={[pageStyles.column, pageStyles.scrolled]}>
        <Column gap="snug" {...touchProps}>
          {items.map((rider) => (
            <Animated.View key={rider.pick.id} layout={SLIDE} style={styles.slot}>
              {gate.motos.length > 1 && rider.turn === 1 && (
                <SectionLabel
                  title={className(day, requireRow(day, 'motos', rider.pick.motoId).classId)}
                />
              )}
              <PickRow
                {...rider}
                nameFormat={nameFormat}
                showFrameNumber={showFrameNumber}
                backToBack={justRaced.has(rider.racer.id)}
                sharesPlate={twins.has(rider.racer.id)}
                move={moves.get(rider.pick.id)}
                onMenu={setMenuFor}
              />
            </Animated.View>
          ))}
        </Column>
      </ScrollView>
      {inMenu && <PickMenu rider={inMenu} onClose={() => setMenuFor(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  slot: { gap: space.snug },
});
