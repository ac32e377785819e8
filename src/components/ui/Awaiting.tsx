/** A spinner, or the reason and a retry, for when nothing is cached. */

import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { space } from '../../theme';
import { Button } from './Button';
import { Guidance } from './Guidance';

interface AwaitingProps {
  /** Such as "your events". */
  what: string;
  error: Error | null;
  onRetry: () => void;
}

export function Awaiting({ what, error, onRetry }: AwaitingProps) {
  const { palette } = useAppearance();
  if (!error) {
    return (
      <ActivityIndicator
        size="large"
        color={palette.indigo}
        aria-label={`Loading ${what}`}
        style={styles.spinner}
      />
    );
  }
  return (
    <Guidance icon="cloud-offline-outline" title={`Couldn't load ${what}`} body={error.message}>
      <Button title="Try again" look="outlined" onPress={onRetry} />
    </Guidance>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.vast },
});
