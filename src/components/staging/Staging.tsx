/** The race order and Gate Picks: one after the other on a phone, side by side on a tablet. */

import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { gateWith, ridersIn, type Gate } from '../../../domain/staging';
import { useGates, useLayout, usePlaces, usePresence, useRaceDay, useStayAwake } from '../../hooks';
import { EventScreen } from '../shell/EventScreen';
import { Button, Guidance, SideBySide, Toolbar } from '../ui';
import { GateStepper } from './GateStepper';
import { GateSummary } from './GateSummary';
import { PickList } from './PickList';
import { RaceOrder } from './RaceOrder';
import { StagingSettings } from './StagingSettings';
import { NO_RIDERS } from './statuses';

export function Staging() {
  const { motoId } = useLocalSearchParams<{ motoId?: string }>();
  const { day } = useRaceDay();
  const { gates, current } = useGates();
  const { isTablet } = useLayout();
  const places = usePlaces();
  const mark = usePresence();
  useStayAwake();

  // A tablet opens on the current gate and then stays there, so no tap lands on another moto.
  const [openedOn] = useState((current ?? gates[0])?.lead.id);
  const gate = gateWith(gates, motoId ?? (isTablet ? openedOn : undefined));
  const riders = ridersIn(day, gate?.motos ?? []);
  const unmarked = riders.filter(({ pick }) => pick.presence === 'unknown');
  const switchTo = ({ lead }: Gate) => router.setParams({ motoId: lead.id });

  const order = (
    <RaceOrder
      open={gate}
      onOpen={isTablet ? switchTo : ({ lead }) => router.push(places.gate(lead.id))}
    />
  );
  const picks = gate ? (
    <>
      <Toolbar>
        <GateStepper gate={gate} onStep={switchTo} />
        {riders.length > 0 && <GateSummary riders={riders} />}
      </Toolbar>
      {riders.length > 0 ? (
        <PickList key={gate.lead.id} gate={gate} riders={riders} />
      ) : (
        <Guidance {...NO_RIDERS} />
      )}
    </>
  ) : (
    <Guidance icon="list-outline" title="No moto is open" body="Choose one from the race order." />
  );
  const onPhone = motoId ? picks : order;

  return (
    <EventScreen
      title={motoId && !isTablet ? 'Gate Picks' : 'Staging'}
      parent={motoId && !isTablet ? places.staging : places.home}
      actions={<StagingSettings />}
      steadyBanner={gate !== undefined}
      footer={
        riders.length > 0 && (
          <Button
            large
            icon="checkmark-done"
            title="Mark the rest present"
            disabled={unmarked.length === 0}
            onPress={() => mark(unmarked, 'present')}
          />
        )
      }
    >
      {isTablet && gates.length > 0 ? <SideBySide left={order} right={picks} /> : onPhone}
    </EventScreen>
  );
}
