/** The day's gates in order, opening at the current one. */

import { useState } from 'react';
import { plateAndName } from '../../../domain/names';
import {
  gateClasses,
  gateHeats,
  gatesAfter,
  ridersIn,
  searchGates,
  type Gate,
} from '../../../domain/staging';
import { counted, dotted } from '../../../domain/wording';
import { useGates, useLayout, useRaceDay } from '../../hooks';
import { Guidance, LongList, SearchBox, Toolbar, Words, type Status } from '../ui';
import { RaceRow, raceRowHeight } from './RaceRow';
import { CURRENT, MOTO_STATUS, NO_MOTOS } from './statuses';

interface RaceOrderProps {
  /** The gate that is open beside the list. */
  open?: Gate;
  onOpen: (gate: Gate) => void;
}

const COMING: Status[] = [
  { icon: 'play-skip-forward-outline', word: 'Next', tone: 'indigo' },
  { icon: 'play-forward-outline', word: 'On deck', tone: 'indigo' },
];

export function RaceOrder({ open, onOpen }: RaceOrderProps) {
  const { day } = useRaceDay();
  const { gates, current } = useGates();
  const [query, setQuery] = useState('');
  const rowHeight = raceRowHeight(useLayout().scale);
  const coming = gatesAfter(gates, current);
  const searching = query.trim() !== '';

  if (gates.length === 0) return <Guidance {...NO_MOTOS} />;
  return (
    <>
      <Toolbar>
        <SearchBox label="Find a rider's motos" value={query} onChange={setQuery} />
        {!current && (
          <Words size="detail" ink="faint">
            No current moto. The desktop sets it when racing starts.
          </Words>
        )}
      </Toolbar>
      <LongList
        key={String(searching)}
        items={searchGates(day, gates, query)}
        filterKey={query}
        keyOf={({ gate }) => gate.lead.id}
        rowHeight={searching ? undefined : rowHeight}
        startAt={current && !searching ? gates.indexOf(current) : undefined}
        empty={
          <Guidance
            icon="search-outline"
            title="Not in any moto"
            body="Try the race number, a name or a class."
          />
        }
        renderRow={({ gate, racers }) => {
          const place = gate === current ? CURRENT : COMING[coming.indexOf(gate)];
          const summary = dotted([
            gateHeats(gate),
            counted(ridersIn(day, gate.motos).length, 'rider'),
            gate.motos.length > 1 && 'Shared gate',
          ]);
          return (
            <RaceRow
              order={gate.order}
              title={gateClasses(day, gate)}
              detail={[summary, ...racers.map(plateAndName)].join('\n')}
              statuses={[MOTO_STATUS[gate.lead.status], ...(place ? [place] : [])]}
              current={gate === current}
              open={gate === (open ?? current)}
              height={searching ? undefined : rowHeight}
              onPress={() => onOpen(gate)}
            />
          );
        }}
      />
    </>
  );
}
