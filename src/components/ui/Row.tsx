/** Lays its children out side by side. */

import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof space;
  /** Moves what doesn't fit to the next line. */
  wrap?: boolean;
}

export function Row({ gap = 'snug', wrap, style, ...view }: RowProps) {
  return <View style={[styles.row, { gap: space[gap] }, wrap && styles.wrap, style]} {...view} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
