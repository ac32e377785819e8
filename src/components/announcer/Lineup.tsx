/** One gate's riders for the announcer, by pick or by number. */

import { useState } from 'react';
import { ScrollView } from 'react-native';
import type { Gate } from '../../../domain/staging';
import { useGates } from '../../hooks';
import { GateStepper } from '../staging/GateStepper';
import { pageStyles, Segments, Toolbar } from '../ui';
import { LineupRows } from './LineupRows';
import { RiderCard } from './RiderCard';
import { Swipeable } from './Swipeable';

interface LineupProps {
  gate: Gate;
  onStep: (gate: Gate) => void;
}

const ORDERS = [
  { value: 'pick', title: 'By gate pick' },
  { value: 'number', title: 'By number' },
] as const;

export function Lineup({ gate, onStep }: LineupProps) {
  const neighbours = useGates().around(gate);
  const [order, setOrder] = useState<'pick' | 'number'>('pick');
  const [cardFor, setCardFor] = useState<string>();

  return (
    <>
      <Toolbar>
        <GateStepper gate={gate} onStep={onStep} />
        <Segments label="Order" choices={ORDERS} chosen={order} onChoose={setOrder} />
      </Toolbar>
      <ScrollView
        key={gate.lead.id}
        contentContainerStyle={[pageStyles.column, pageStyles.scrolled]}
      >
        <Swipeable onSwipe={(towards) => onStep(neighbours[towards] ?? gate)}>
          <LineupRows gate={gate} sortByNumber={order === 'number'} onOpen={setCardFor} />
        </Swipeable>
      </ScrollView>
      {cardFor ? <RiderCard entryId={cardFor} onClose={() => setCardFor(undefined)} /> : null}
    </>
  );
}
