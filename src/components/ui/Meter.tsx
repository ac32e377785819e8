/** A bar that fills as something gets done, and turns green when it is. */

import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, space } from '../../theme';

interface MeterProps {
  label: string;
  value: number;
  of: number;
}

export function Meter({ label, value, of }: MeterProps) {
  const { palette } = useAppearance();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={of}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: palette.rule }]}
    >
      <View
        style={{
          width: `${of && (100 * value) / of}%`,
          backgroundColor: palette[value === of ? 'green' : 'fill'],
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.snug,
    flexDirection: 'row',
    borderRadius: corner.round,
    overflow: 'hidden',
  },
});
