/** Lays its children out one under another. */

import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...view }: ColumnProps) {
  return <View style={[gap && { gap: space[gap] }, fill && styles.fill, style]} {...view} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
