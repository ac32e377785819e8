/** The event's front page, with the tiles of the user's role. */

import { router } from 'expo-router';
import { dateInWords } from '../../../domain/dates';
import { can, ROLE_LABELS } from '../../../domain/permissions';
import { dotted } from '../../../domain/wording';
import { usePlaces, useRaceDay } from '../../hooks';
import { AccountMenu } from '../account/AccountMenu';
import { SettingsMenu } from '../account/SettingsMenu';
import { EventScreen } from '../shell/EventScreen';
import { Badge, Button, Column, Page, Row, Words } from '../ui';
import { HomeTile } from './HomeTile';
import { TILES } from './homeTiles';

export function Home() {
  const { day, role } = useRaceDay();
  const places = usePlaces();

  const menus = (
    <>
      <AccountMenu event={day.event} />
      <SettingsMenu />
    </>
  );
  return (
    <EventScreen title="Home" parent="/" actions={menus} steadyBanner>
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
          {TILES.filter(({ needs }) => can(role, needs)).map(({ title, icon, place, summary }) => (
            <HomeTile
              key={title}
              title={title}
              icon={icon}
              summary={summary(day)}
              href={places[place]}
            />
          ))}
        </Row>
        {can(role, 'oversee') && (
          <Row wrap>
            <Button
              grow
              look="outlined"
              icon="bar-chart-outline"
              title="Check-in Progress"
              onPress={() => router.push(places.progress)}
            />
            <Button
              grow
              look="outlined"
              icon="pulse-outline"
              title="Activity"
              onPress={() => router.push(places.activity)}
            />
          </Row>
        )}
      </Page>
    </EventScreen>
  );
}
