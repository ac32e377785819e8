/** Privacy. */

import { Topics } from '../src/components/about/Topics';
import { Page, Screen } from '../src/components/ui';

const TOPICS = [
  {
    icon: 'server-outline',
    title: 'One server, no trackers',
    body: 'Gatehand sends your work only to the server that your promoter uses. It has no advertising and no analytics of its own.',
  },
  {
    icon: 'person-outline',
    title: 'About you',
    body: 'The server keeps your email address, your name, your roles and the changes that you make. The crew sees your name, never your address. Deleting your account removes both, and leaves your changes unnamed.',
  },
  {
    icon: 'card-outline',
    title: 'About racers',
    body: 'Many racers are children. Member numbers, expiry dates and the names read from cards reach only check-in staff, the promoter and the scoring computer. Notes are visible to the whole crew, the announcer included.',
  },
  {
    icon: 'camera-outline',
    title: 'The camera',
    body: 'Codes and cards are read on this device. A card’s photo is deleted once it is read, and the raw text of a code is never stored. On Android the reading is done by Google Play services, which fetches its own models and may report how they perform.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'On this device',
    body: 'Events that you open are kept here so that they work offline. Signing out wipes them. Unsent changes and scoring drafts stay for you alone, until you sign in again.',
  },
] as const;

export default function PrivacyRoute() {
  return (
    <Screen title="Privacy">
      <Page>
        <Topics topics={TOPICS} />
      </Page>
    </Screen>
  );
}
