/** About. */

import Constants from 'expo-constants';
import { Topics } from '../src/components/about/Topics';
import { Brand, Column, Page, Screen, Words } from '../src/components/ui';

const TOPICS = [
  {
    icon: 'flag-outline',
    title: 'One event, the whole crew',
    body: 'Check-in, staging, the announcer and the scorer all work from the entries and motos that the scoring computer publishes. Each sees the tools of their own role.',
  },
  {
    icon: 'cloud-offline-outline',
    title: 'Made for one bar of signal',
    body: 'Every tap is saved on this device first and sent when it can be. If a change is ever refused, the banner at the top says which one and why.',
  },
  {
    icon: 'desktop-outline',
    title: 'The desktop has the last word',
    body: 'The scoring program owns the entries, the race order and the results. When both sides edit the same detail, the later edit is kept and the racer’s page shows the other.',
  },
] as const;

export default function AboutRoute() {
  return (
    <Screen title="About">
      <Page>
        <Column gap="snug">
          <Brand />
          <Words ink="secondary">The race-day companion for motocross scoring software.</Words>
          <Words size="detail" ink="faint">
            Version {Constants.expoConfig?.version}
          </Words>
        </Column>
        <Topics topics={TOPICS} />
      </Page>
    </Screen>
  );
}
