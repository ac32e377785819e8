/** A button that counts a tap while another finger is down. `Pressable` tracks only one finger. */

import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { SECOND } from '../../../domain/limits';
import { useDoubleTapGuard } from '../../hooks';
import { space } from '../../theme';
import { Touch } from '../ui';

interface MultiTouchButtonProps {
  label: string;
  disabled: boolean;
  onTap: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const MAX_TAP_DURATION_MS = 10 * SECOND;
const DUPLICATE_PRESS_WINDOW_MS = 500;

/** A pointer triggers both the gesture and `onPress`, which is only for keyboards and screen readers. */
function createPressFilter() {
  let ignoreUntil = 0;
  return {
    handleGestureBegin() {
      ignoreUntil = Infinity;
    },
    handleGestureEnd() {
      ignoreUntil = Date.now() + DUPLICATE_PRESS_WINDOW_MS;
    },
    isDuplicatePress: () => Date.now() <= ignoreUntil,
  };
}

/** It must be inside a `GestureHandlerRootView`. */
export function MultiTouchButton({
  label,
  disabled,
  onTap,
  style,
  children,
}: MultiTouchButtonProps) {
  const acceptTap = useDoubleTapGuard(label, 'multiTouch');
  const [pressFilter] = useState(createPressFilter);

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(space.broad)
    .onBegin(pressFilter.handleGestureBegin)
    .onStart(({ pointerType, absoluteX, absoluteY }) => {
      if (pointerType !== PointerType.TOUCH || acceptTap(absoluteX, absoluteY)) onTap();
    })
    .onFinalize(pressFilter.handleGestureEnd);

  function handlePress() {
    if (!pressFilter.isDuplicatePress()) onTap();
  }

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        {/* The gesture records the tap, so `Touch` must not record it again. */}
        <Touch
          label={label}
          disabled={disabled}
          onPress={handlePress}
          onTouchStart={undefined}
          style={style}
        >
          {children}
        </Touch>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
