/** Controls that stay above a list while it scrolls. */

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { pageStyles } from './pageStyles';

interface ToolbarProps {
  children: ReactNode;
}

export function Toolbar({ children }: ToolbarProps) {
  return <View style={[pageStyles.column, styles.toolbar]}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { gap: space.snug, paddingVertical: space.snug },
});
