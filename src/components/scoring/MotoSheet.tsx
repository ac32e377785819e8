/** Scoring one moto: by finish or by laps on the grid, then corrections in the order. */

import { useState } from 'react';
import { ScrollView } from 'react-native';
import { className, heatLabel } from '../../../domain/labels';
import type { Moto } from '../../../domain/records';
import { dotted } from '../../../domain/wording';
import {
  useLayout,
  usePlaces,
  useRaceDay,
  useScoreSheet,
  useStayAwake,
  type Scoring,
} from '../../hooks';
import { EventScreen } from '../shell/EventScreen';
import { NO_RIDERS } from '../staging/statuses';
import {
  Button,
  Column,
  Guidance,
  pageStyles,
  Row,
  Segments,
  SideBySide,
  Toolbar,
  Words,
} from '../ui';
import { FinishingOrder } from './FinishingOrder';
import { PlateGrid } from './PlateGrid';
import { RunningOrder } from './RunningOrder';
import { RESULT_STATE } from './statuses';

interface MotoSheetProps {
  moto: Moto;
}

const VIEWS = [
  { value: 'places', title: 'Places' },
  { value: 'laps', title: 'Laps' },
  { value: 'order', title: 'Order' },
] as const;

const HOW_TO = {
  places: 'Tap the plates in finishing order.',
  laps: 'Tap each plate every time it crosses the line.',
};

function openingView({ sheet, standing }: Scoring): (typeof VIEWS)[number]['value'] {
  if (sheet.crossings.length > 0) return 'laps';
  return standing.state === 'unscored' || standing.state === 'draft' ? 'places' : 'order';
}

export function MotoSheet({ moto }: MotoSheetProps) {
  const { day } = useRaceDay();
  const { isTablet } = useLayout();
  const scoring = useScoreSheet(moto);
  const { sheet, riders, missing, standing, mark } = scoring;
  const [chosenView, setView] = useState(openingView(scoring));
  useStayAwake();

  // A tablet has the order beside the grid at all times.
  const view = isTablet && chosenView === 'order' ? 'places' : chosenView;
  const lapping = view === 'laps' || (view === 'order' && sheet.crossings.length > 0);
  const isSent = ['waiting', 'submitted', 'accepted'].includes(standing.state);

  function thenShowOrder(action: () => void) {
    action();
    setView('order');
  }

  const order = lapping ? (
    <RunningOrder crossings={sheet.crossings} />
  ) : (
    <FinishingOrder scoring={scoring} />
  );
  const main = (
    <>
      <Toolbar>
        <Segments
          label="View"
          choices={isTablet ? VIEWS.slice(0, 2) : VIEWS}
          chosen={view}
          onChoose={setView}
        />
      </Toolbar>
      {view === 'order' ? (
        order
      ) : (
        <ScrollView bounces={false} contentContainerStyle={pageStyles.column}>
          <Column gap="snug">
            <PlateGrid scoring={scoring} byLaps={lapping} />
            {riders.length === 0 ? (
              <Guidance {...NO_RIDERS} />
            ) : (
              <Words size="detail" ink="faint" centred>
                {HOW_TO[view]}
              </Words>
            )}
          </Column>
        </ScrollView>
      )}
    </>
  );

  return (
    <EventScreen
      steadyBanner
      title={`Race ${moto.order}: ${className(day, moto.classId)}`}
      subtitle={dotted([
        heatLabel(moto),
        RESULT_STATE[standing.state].word,
        `${riders.length - missing.length} of ${riders.length}`,
      ])}
      parent={usePlaces().scoring}
      footer={
        <Row>
          <Button
            large
            look="outlined"
            title="Undo"
            label="Undo last"
            disabled={!scoring.canUndo}
            onPress={scoring.undo}
          />
          {view === 'places' && (
            <Button
              large
              grow
              look="outlined"
              title="?"
              label="Hold a place for a muddy plate"
              onPress={() => mark({ kind: 'muddy' })}
            />
          )}
          {lapping ? (
            <Button
              large
              grow
              icon="flag"
              title="Finish"
              disabled={sheet.crossings.length === 0}
              onPress={() => thenShowOrder(() => mark({ kind: 'chequered' }))}
            />
          ) : (
            <Button
              large
              grow
              title="Submit"
              disabled={isSent || riders.length === 0}
              onPress={() => thenShowOrder(scoring.submit)}
            />
          )}
        </Row>
      }
    >
      {isTablet ? <SideBySide left={main} right={order} /> : main}
    </EventScreen>
  );
}
