/** The tower's view. It follows the current moto until the announcer steps away from it. */

import { useState } from 'react';
import { gatesAfter, gateWith, type Gate } from '../../../domain/staging';
import { useGates, useLayout, useStayAwake } from '../../hooks';
import { EventScreen } from '../shell/EventScreen';
import { RaceOrder } from '../staging/RaceOrder';
import { NO_MOTOS } from '../staging/statuses';
import { Button, Guidance, SideBySide } from '../ui';
import { Lineup } from './Lineup';

export function Announcer() {
  const { gates, current } = useGates();
  const { isTablet } = useLayout();
  const [awayAt, setAwayAt] = useState<string>();
  useStayAwake();

  const away = gateWith(gates, awayAt);
  // Stepping back to the current moto, or being caught up by it, resumes following.
  if (away && away === current) setAwayAt(undefined);

  const gate = away ?? current;
  const first = gatesAfter(gates, current)[0] ?? gates[0];
  const stepTo = ({ lead }: Gate) => setAwayAt(lead.id);

  if (!first) {
    return (
      <EventScreen title="Announcer">
        <Guidance {...NO_MOTOS} />
      </EventScreen>
    );
  }

  const lineup = gate ? (
    <Lineup gate={gate} onStep={stepTo} />
  ) : (
    <Guidance
      icon="mic-outline"
      title="No current moto"
      body="Its line-up appears here as soon as the desktop calls it. You can read ahead until then."
    >
      <Button large title={`Look at race ${first.order}`} onPress={() => stepTo(first)} />
    </Guidance>
  );
  return (
    <EventScreen
      title="Announcer"
      footer={
        away &&
        current && (
          <Button large icon="play" title="Back to current" onPress={() => setAwayAt(undefined)} />
        )
      }
    >
      {isTablet ? (
        <SideBySide left={<RaceOrder open={gate} onOpen={stepTo} />} right={lineup} />
      ) : (
        lineup
      )}
    </EventScreen>
  );
}
