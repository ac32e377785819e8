/** A gate's riders in pick order. A reorder slides the rows and marks the ones that moved. */

import { Fragment, useState } from 'react';
import { ScrollView } from 'react-native';
import { className } from '../../../domain/labels';
import { requireRow } from '../../../domain/raceDay';
import { ridersIn, sharingPlates, type Gate, type GateRider } from '../../../domain/staging';
import {
  useDeferredRows,
  useGates,
  useMoves,
  useRaceDay,
  useSettings,
  useSteadyOrder,
} from '../../hooks';
import { Column, pageStyles, SectionLabel } from '../ui';
import { PickMenu } from './PickMenu';
import { PickRow } from './PickRow';

interface PickListProps {
  gate: Gate;
  riders: GateRider[];
}

const getPickId = ({ pick }: GateRider) => pick.id;

export function PickList({ gate, riders }: PickListProps) {
  const { day } = useRaceDay();
  const { previous } = useGates().around(gate);
  const { nameFormat, showFrameNumber } = useSettings();
  const { items, touchProps } = useSteadyOrder(riders, getPickId);
  const mountedRiders = useDeferredRows(items);
  const moves = useMoves(items.map(getPickId));
  const [menuPickId, setMenuPickId] = useState<string>();

  const previousRacerIds = new Set(
    ridersIn(day, previous?.motos ?? []).map(({ racer }) => racer.id),
  );
  const duplicateNumberIds = sharingPlates(items);
  const menuRider = riders.find(({ pick }) => pick.id === menuPickId);

  return (
    <>
      <ScrollView contentContainerStyle={[pageStyles.column, pageStyles.scrolled]}>
        <Column gap="snug" {...touchProps}>
          {mountedRiders.map((rider) => (
            <Fragment key={rider.pick.id}>
              {gate.motos.length > 1 && rider.turn === 1 && (
                <SectionLabel
                  title={className(day, requireRow(day, 'motos', rider.pick.motoId).classId)}
                />
              )}
              <PickRow
                {...rider}
                nameFormat={nameFormat}
                showFrameNumber={showFrameNumber}
                backToBack={previousRacerIds.has(rider.racer.id)}
                sharesPlate={duplicateNumberIds.has(rider.racer.id)}
                move={moves.get(rider.pick.id)}
                onMenu={setMenuPickId}
              />
            </Fragment>
          ))}
        </Column>
      </ScrollView>
      {menuRider && <PickMenu rider={menuRider} onClose={() => setMenuPickId(undefined)} />}
    </>
  );
}
