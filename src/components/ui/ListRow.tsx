/** A row of a list: its own bordered card, with an optional second control at its end. */

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, space, target, washOf, type Tone } from '../../theme';
import { Touch, type DoubleTapProps } from './Touch';

interface ListRowProps extends DoubleTapProps {
  label: string;
  children: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  trailing?: ReactNode;
  tone?: Tone;
  /** The left stripe that marks the current one. */
  striped?: boolean;
  height?: number;
}

export function ListRow({
  label,
  children,
  onPress,
  disabled,
  trailing,
  tone,
  striped,
  height,
  ...doubleTapProps
}: ListRowProps) {
  const { palette } = useAppearance();
  const colours = tone
    ? { backgroundColor: washOf(palette, tone), borderColor: palette[tone] }
    : { backgroundColor: palette.card, borderColor: palette.rule };
  return (
    <View style={[styles.row, colours, { height }]}>
      {onPress ? (
        <Touch
          label={label}
          onPress={onPress}
          disabled={disabled}
          style={styles.main}
          {...doubleTapProps}
        >
          {children}
        </Touch>
      ) : (
        <View role="group" aria-label={label} style={styles.main}>
          {children}
        </View>
      )}
      {trailing}
      {striped && <View style={[styles.stripe, { backgroundColor: palette.fill }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: corner.row,
    overflow: 'hidden',
  },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: target.gloved,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    padding: space.snug,
  },
  stripe: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 3 },
});
