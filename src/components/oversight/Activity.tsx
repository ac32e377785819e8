/** Who changed what, and whether the desktop has it yet. */

import { describeChange } from '../../../domain/activity';
import { dayAndTime } from '../../../domain/dates';
import { plateAndName } from '../../../domain/names';
import { useActivity, useRaceDay } from '../../hooks';
import { EventScreen } from '../shell/EventScreen';
import {
  Awaiting,
  Badge,
  Button,
  Column,
  Guidance,
  ListRow,
  LongList,
  SectionLabel,
  Toolbar,
  Words,
  type Status,
} from '../ui';

const APPLIED: Status = { icon: 'checkmark-done', word: 'On the desktop', tone: 'green' };
const UNAPPLIED: Status = { icon: 'time-outline', word: 'Not on the desktop yet', tone: 'amber' };

export function Activity() {
  const { day } = useRaceDay();
  const { changes, page, error, refetch, showOlder, showNewer } = useActivity();
  return (
    <EventScreen title="Activity">
      <Toolbar>
        {showNewer ? (
          <Button title="Show newer" look="outlined" onPress={showNewer} />
        ) : (
          <SectionLabel title="Newest first" />
        )}
      </Toolbar>
      {changes ? (
        <LongList
          key={page}
          items={changes}
          keyOf={({ id }) => id}
          empty={
            <Guidance
              icon="pulse-outline"
              title="Nothing yet"
              body="Every change that the crew makes is listed here."
            />
          }
          footer={showOlder && <Button title="Show older" look="outlined" onPress={showOlder} />}
          renderRow={(change) => {
            const { racer, deed } = describeChange(day, change);
            return (
              <ListRow label={deed}>
                <Column fill>
                  {racer && <Words weight="600">{plateAndName(racer)}</Words>}
                  <Words numberOfLines={4}>{deed}</Words>
                  <Words size="detail" ink="faint">
                    {change.userName ?? 'A deleted account'} · {dayAndTime(change.at)}
                  </Words>
                  <Badge bare {...(change.appliedByDesktop ? APPLIED : UNAPPLIED)} />
                </Column>
              </ListRow>
            );
          }}
        />
      ) : (
        <Awaiting what="the activity" error={error} onRetry={refetch} />
      )}
    </EventScreen>
  );
}
