/** The root: everything under `(crew)` needs a signed-in user. */

import '../src/services/plainSchemas';
import { Stack } from 'expo-router';
import { usePreloadAnimatedScreens } from '../src/components/shell/AnimatedScreen';
import { DeviceProvider } from '../src/components/shell/DeviceProvider';
import { useSession, useStackOptions } from '../src/hooks';

export { Crashed as ErrorBoundary } from '../src/components/shell/Crashed';

function Routes() {
  const signedIn = useSession().signedIn !== undefined;
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(crew)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function AppLayout() {
  usePreloadAnimatedScreens();
  return (
    <DeviceProvider>
      <Routes />
    </DeviceProvider>
  );
}
