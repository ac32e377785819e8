/** How far check-in has got, class by class. */

import { groupBy } from '../../../domain/collections';
import { classesByName, tally } from '../../../domain/entryList';
import { checkInLabel } from '../../../domain/labels';
import { counted } from '../../../domain/wording';
import { useRaceDay } from '../../hooks';
import { NO_ENTRIES } from '../entries/statuses';
import { EventScreen } from '../shell/EventScreen';
import {
  Badge,
  Column,
  Guidance,
  ListRow,
  LongList,
  Meter,
  Row,
  SectionLabel,
  Toolbar,
  Words,
} from '../ui';

export function Progress() {
  const { classes, entries } = useRaceDay().day;
  const byClass = groupBy(entries.values(), (entry) => entry.classId);
  return (
    <EventScreen title="Check-in Progress">
      <Toolbar>
        <SectionLabel title={checkInLabel(entries.values())} />
      </Toolbar>
      <LongList
        items={classesByName(classes)}
        keyOf={({ id }) => id}
        empty={<Guidance {...NO_ENTRIES} />}
        renderRow={({ id, name }) => {
          const { all, waiting, issues } = tally(byClass.get(id) ?? []);
          return (
            <ListRow label={name}>
              <Column fill gap="tight">
                <Row>
                  <Column fill>
                    <Words weight="500">{name}</Words>
                  </Column>
                  {issues > 0 && (
                    <Badge
                      bare
                      tone="red"
                      icon="alert-circle-outline"
                      word={counted(issues, 'issue')}
                    />
                  )}
                  <Words size="detail" weight="600" ink="secondary">
                    {all - waiting} of {all}
                  </Words>
                </Row>
                <Meter label={`${name} checked in`} value={all - waiting} of={all} />
              </Column>
            </ListRow>
          );
        }}
      />
    </EventScreen>
  );
}
