/** An on or off setting whose whole row is the target. */

import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, space, target } from '../../theme';
import { Touch } from './Touch';
import { Words } from './Words';

interface ToggleProps {
  title: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Toggle({ title, on, onChange }: ToggleProps) {
  const { palette } = useAppearance();
  return (
    <Touch
      role="switch"
      label={title}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <Words weight="500" style={styles.title}>
        {title}
      </Words>
      <View
        style={[styles.track, on && styles.on, { backgroundColor: palette[on ? 'fill' : 'edge'] }]}
      >
        <View style={[styles.thumb, { backgroundColor: palette.onFill }]} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: target.gloved, flexDirection: 'row', alignItems: 'center', gap: space.base },
  title: { flex: 1 },
  track: { width: target.gloved, padding: space.tight, borderRadius: corner.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: space.wide, height: space.wide, borderRadius: corner.round },
});
