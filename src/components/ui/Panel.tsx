/** A bordered card. */

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, space } from '../../theme';

interface PanelProps {
  children: ReactNode;
}

export function Panel({ children }: PanelProps) {
  const { palette } = useAppearance();
  return (
    <View style={[styles.panel, { backgroundColor: palette.card, borderColor: palette.rule }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.base, gap: space.base, borderWidth: 1, borderRadius: corner.card },
});
