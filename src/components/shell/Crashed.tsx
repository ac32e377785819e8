/** What shows when a screen throws. It stands outside every provider. */

import type { ErrorBoundaryProps } from 'expo-router';
import { useAppearance } from '../../hooks';
import { Button, Column, Guidance } from '../ui';

export function Crashed({ error, retry }: ErrorBoundaryProps) {
  const { palette } = useAppearance();
  return (
    <Column fill style={{ backgroundColor: palette.page }}>
      <Guidance
        icon="construct-outline"
        title="Gatehand hit a problem"
        body={`Your saved work is still on this device.\n\n${error.message}`}
      >
        <Button title="Try again" onPress={retry} />
      </Guidance>
    </Column>
  );
}
