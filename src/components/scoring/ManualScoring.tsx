/** The motos to score, each with the state of its result. Motos that share a gate are scored apart. */

import { router } from 'expo-router';
import { where } from '../../../domain/collections';
import { className, heatLabel } from '../../../domain/labels';
import { dotted } from '../../../domain/wording';
import { useGates, useLayout, usePlaces, useRaceDay, useStandings } from '../../hooks';
import { EventScreen } from '../shell/EventScreen';
import { RaceRow, raceRowHeight } from '../staging/RaceRow';
import { CURRENT, MOTO_STATUS, NO_MOTOS } from '../staging/statuses';
import { Banner, Guidance, LongList, SectionLabel, Toolbar } from '../ui';
import { RESULT_STATE } from './statuses';

export function ManualScoring() {
  const { day } = useRaceDay();
  const { gates, current } = useGates();
  const places = usePlaces();
  const standingFor = useStandings();
  const rowHeight = raceRowHeight(useLayout().scale);
  const motos = gates.flatMap((gate) => gate.motos);
  const acceptedMotoIds = new Set(
    where(day.results, (result) => result.status === 'accepted').map((result) => result.motoId),
  );
  // The list opens at the current moto, so a result sent back from earlier would be out of sight.
  const sentBack = motos.findLast(
    (moto) => standingFor(moto.id).reason && !acceptedMotoIds.has(moto.id),
  );

  return (
    <EventScreen title="Manual Scoring">
      {sentBack && (
        <Banner
          {...RESULT_STATE.rejected}
          word={`Race ${sentBack.order} was sent back`}
          onPress={() => router.push(places.scoreSheet(sentBack.id))}
        />
      )}
      {motos.length > 0 && (
        <Toolbar>
          <SectionLabel title="Choose a moto" />
        </Toolbar>
      )}
      <LongList
        items={motos}
        keyOf={(moto) => moto.id}
        rowHeight={rowHeight}
        startAt={current && motos.indexOf(current.lead)}
        empty={<Guidance {...NO_MOTOS} />}
        renderRow={(moto) => {
          const { state, reason, anothers } = standingFor(moto.id);
          const isCurrent = moto.order === current?.order;
          return (
            <RaceRow
              order={moto.order}
              title={className(day, moto.classId)}
              detail={dotted([
                heatLabel(moto),
                reason ?? (anothers ? 'By another scorer' : MOTO_STATUS[moto.status].word),
              ])}
              statuses={[RESULT_STATE[state], ...(isCurrent ? [CURRENT] : [])]}
              current={isCurrent}
              height={rowHeight}
              onPress={() => router.push(places.scoreSheet(moto.id))}
            />
          );
        }}
      />
    </EventScreen>
  );
}
