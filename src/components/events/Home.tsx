/** The event's front page, with the tiles of the user's role. */

import { dateInWords } from '../../../domain/dates';
import { tally } from '../../../domain/entryList';
import { can, ROLE_LABELS } from '../../../domain/permissions';
import { counted, dotted } from '../../../domain/wording';
import { usePlaces, useRaceDay } from '../../hooks';
import { EventScreen } from '../shell/EventScreen';
import { Badge, Column, Page, Row, Words } from '../ui';
import { HomeTile } from './HomeTile';

export function Home() {
  const { day, role } = useRaceDay();
  const places = usePlaces();
  const { all, waiting, issues } = tally(day.entries.values());
  return (
    <EventScreen title="Home" parent="/" steadyBanner>
      <Page>
        <Column gap="tight">
          <Words role="heading" aria-level={2} size="heading" weight="700">
            {day.event.name}
          </Words>
          <Words ink="secondary">{dotted([dateInWords(day.event.date), day.event.track])}</Words>
          <Row>
            <Badge tone="indigo" icon="person-outline" word={ROLE_LABELS[role]} />
          </Row>
        </Column>
        <Row wrap>
          {can(role, 'checkIn') && (
            <HomeTile
              icon="clipboard-outline"
              title="Race Entries"
              summary={`${all - waiting} of ${all} checked in, ${counted(issues, 'issue')}`}
              href={places.entries}
            />
          )}
        </Row>
      </Page>
    </EventScreen>
  );
}
