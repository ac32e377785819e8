/** One gate's riders for the announcer, by pick or by number. */

import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatName, plateAndName } from '../../../domain/names';
import { byRaceNumber } from '../../../domain/search';
import { ridersIn, type Gate } from '../../../domain/staging';
import { className } from '../../../domain/labels';
import { dotted } from '../../../domain/wording';
import { useGates, useRaceDay } from '../../hooks';
import { GateStepper } from '../staging/GateStepper';
import { NO_RIDERS, PRESENCE } from '../staging/statuses';
import {
  Badge,
  Column,
  Guidance,
  ListRow,
  NumberTile,
  pageStyles,
  Row,
  Segments,
  Swipeable,
  Toolbar,
  Words,
} from '../ui';
import { RiderCard } from './RiderCard';
import { RiderFacts } from './RiderFacts';

interface LineupProps {
  gate: Gate;
  onStep: (gate: Gate) => void;
}

const ORDERS = [
  { value: 'pick', title: 'By gate pick' },
  { value: 'number', title: 'By number' },
] as const;

export function Lineup({ gate, onStep }: LineupProps) {
  const { day } = useRaceDay();
  const neighbours = useGates().around(gate);
  const [order, setOrder] = useState<'pick' | 'number'>('pick');
  const [cardFor, setCardFor] = useState<string>();
  const riders = ridersIn(day, gate.motos);
  if (order === 'number') riders.sort((a, b) => byRaceNumber(a.racer, b.racer));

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
          {riders.map(({ pick, turn, entry, racer }) => (
            <ListRow
              key={pick.id}
              label={dotted([
                plateAndName(racer),
                racer.hometown,
                racer.bikeBrand,
                racer.sponsors,
                racer.notes,
              ])}
              onPress={() => setCardFor(entry.id)}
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
                  {gate.motos.length > 1 && (
                    <Badge tone="indigo" icon="flag-outline" word={className(day, entry.classId)} />
                  )}
                  {pick.presence === 'noShow' && <Badge {...PRESENCE.noShow} />}
                </Row>
                <RiderFacts racer={racer} lines={2} />
              </Column>
            </ListRow>
          ))}
          {riders.length === 0 && <Guidance {...NO_RIDERS} />}
        </Swipeable>
      </ScrollView>
      {cardFor ? <RiderCard entryId={cardFor} onClose={() => setCardFor(undefined)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  plate: { alignSelf: 'flex-start' },
});
