/** An address that leads nowhere. */

import { router } from 'expo-router';
import { Button, Guidance, Screen } from '../src/components/ui';

export default function NotFoundRoute() {
  return (
    <Screen title="Not found">
      <Guidance
        icon="trail-sign-outline"
        title="Off the track"
        body="There is no screen at this address."
      >
        <Button title="Go to the start" onPress={() => router.replace('/')} />
      </Guidance>
    </Screen>
  );
}
