/** The screens of a signed-in user. */

import { Stack } from 'expo-router';
import { ShiftProvider } from '../../src/components/shell/ShiftProvider';
import { useSession, useStackOptions } from '../../src/hooks';

export default function CrewLayout() {
  const { signedIn } = useSession();
  const options = useStackOptions();
  if (!signedIn) return null;
  return (
    <ShiftProvider key={signedIn.token} shift={signedIn.shift}>
      <Stack screenOptions={options}>
        <Stack.Screen name="index" />
      </Stack>
    </ShiftProvider>
  );
}
