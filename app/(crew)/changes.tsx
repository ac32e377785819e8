/** What is behind the connection banner. */

import { useLocalSearchParams } from 'expo-router';
import { ChangeList } from '../../src/components/sync/ChangeList';
import { Notice, Page, Screen } from '../../src/components/ui';

export default function ChangesRoute() {
  const { desktop } = useLocalSearchParams<{ desktop?: 'away' }>();
  return (
    <Screen title="Changes">
      <Page gap="snug">
        {desktop === 'away' && (
          <Notice
            tone="amber"
            icon="desktop-outline"
            title="The scoring computer has gone quiet"
            body="Keep working: the server holds your changes for it. Line-ups may be out of date until it is back, so tell the tower."
          />
        )}
        <ChangeList />
      </Page>
    </Screen>
  );
}
