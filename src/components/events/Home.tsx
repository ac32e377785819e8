/** The event's front page, with the tiles of the user's role. */

import { dateInWords } from '../../../domain/dates';
import { can, ROLE_LABELS } from '../../../domain/permissions';
import { dotted } from '../../../domain/wording';
import { usePlaces, useRaceDay } from '../../hooks';
import { AccountMenu } from '../account/AccountMenu';
import { SettingsMenu } from '../account/SettingsMenu';
import { EventScreen } from '../shell/EventScreen';
import { Badge, Column, Page, Row, SectionLabel, Words } from '../ui';
import { HomeTile } from './HomeTile';
import { OVERSIGHT, TOOLS, type Tile } from './homeTiles';

export function Home() {
  const { day, role } = useRaceDay();
  const places = usePlaces();

  function tilesFor(tiles: Tile[]) {
    return tiles
      .filter(({ needs }) => can(role, needs))
      .map(({ title, icon, place, summary }) => (
        <HomeTile
          key={title}
          title={title}
          icon={icon}
          summary={summary(day)}
          href={places[place]}
        />
      ));
  }

  const oversight = tilesFor(OVERSIGHT);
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
        <Row wrap>{tilesFor(TOOLS)}</Row>
        {oversight.length > 0 && <SectionLabel title="The day so far" />}
        <Row wrap>{oversight}</Row>
      </Page>
    </EventScreen>
  );
}
