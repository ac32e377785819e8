/** Names the gate on show, between buttons to the races before and after it. */

import { StyleSheet } from 'react-native';
import { gateClasses, gateHeats, type Gate } from '../../../domain/staging';
import { useGates, useRaceDay } from '../../hooks';
import { Badge, Column, RoundButton, Row, Words } from '../ui';
import { CURRENT, MOTO_STATUS } from './statuses';

interface GateStepperProps {
  gate: Gate;
  onStep: (gate: Gate) => void;
}

export function GateStepper({ gate, onStep }: GateStepperProps) {
  const { day } = useRaceDay();
  const { current, around } = useGates();
  const { previous, next } = around(gate);
  return (
    <Row>
      <RoundButton
        look="outlined"
        icon="arrow-back"
        label="Previous moto"
        disabled={!previous}
        onPress={() => previous && onStep(previous)}
      />
      <Column fill>
        <Words role="heading" aria-level={2} size="title" weight="700" centred numberOfLines={2}>
          Race {gate.order}: {gateClasses(day, gate)}
        </Words>
        <Row wrap style={styles.detail}>
          <Words size="detail" ink="secondary">
            {gateHeats(gate)}
          </Words>
          <Badge bare {...MOTO_STATUS[gate.lead.status]} />
          {gate === current && <Badge bare {...CURRENT} />}
        </Row>
      </Column>
      <RoundButton
        look="outlined"
        icon="arrow-forward"
        label="Next moto"
        disabled={!next}
        onPress={() => next && onStep(next)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  detail: { justifyContent: 'center', rowGap: 0 },
});
