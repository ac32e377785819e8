/** A tablet's two panes. */

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';

interface SideBySideProps {
  left: ReactNode;
  right: ReactNode;
}

export function SideBySide({ left, right }: SideBySideProps) {
  const { palette } = useAppearance();
  return (
    <View style={styles.panes}>
      <View style={[styles.left, { borderColor: palette.rule }]}>{left}</View>
      <View style={styles.right}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  left: { flex: 5, borderRightWidth: 1 },
  right: { flex: 6 },
});
