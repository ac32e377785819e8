/** Event Picker. */

import { AccountMenu } from '../../src/components/account/AccountMenu';
import { SettingsMenu } from '../../src/components/account/SettingsMenu';
import { EventList } from '../../src/components/events/EventList';
import { JoinBox } from '../../src/components/events/JoinBox';
import { RemovalNotices } from '../../src/components/events/RemovalNotices';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { Column, Page, Screen, SectionLabel } from '../../src/components/ui';

export default function EventPickerRoute() {
  return (
    <Screen
      banner={<SyncBanner />}
      actions={
        <>
          <AccountMenu />
          <SettingsMenu />
        </>
      }
    >
      <Page>
        <RemovalNotices />
        <SectionLabel title="Your events" />
        <Column gap="snug">
          <EventList />
        </Column>
        <SectionLabel title="Join an event" />
        <JoinBox />
      </Page>
    </Screen>
  );
}
