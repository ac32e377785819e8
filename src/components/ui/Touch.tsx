/** Anything that can be tapped. It always has a role and a label, and shows the press. */

import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type NativeTouchEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';

export interface DoubleTapProps {
  /** Ignores the second half of a double tap on another control. Set it where a tap changes data. */
  guarded?: boolean;
  /** Exempts taps on other controls of this group from `guarded`. */
  tapGroup?: string;
}

interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'>, DoubleTapProps {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Touch({
  label,
  role = 'button',
  style,
  onPress,
  guarded,
  tapGroup,
  ...pressable
}: TouchProps) {
  const acceptTap = useDoubleTapGuard(label, tapGroup);
  // Stays undefined for a press by mouse, keyboard or screen reader.
  const touchRef = useRef<NativeTouchEvent>(undefined);

  function handlePress() {
    const touch = touchRef.current;
    touchRef.current = undefined;
    const isIntentional = !touch || acceptTap(touch.pageX, touch.pageY);
    if (isIntentional || !guarded) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onTouchStart={({ nativeEvent }) => (touchRef.current = nativeEvent.changedTouches[0])}
      onPress={handlePress}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
