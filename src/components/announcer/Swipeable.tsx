/** Turns a sideways swipe on its children into a step, and leaves scrolling alone. */

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { space } from '../../theme';

interface SwipeableProps {
  onSwipe: (towards: 'previous' | 'next') => void;
  children: ReactNode;
}

export function Swipeable({ onSwipe, children }: SwipeableProps) {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.wide, space.wide])
    .failOffsetY([-space.wide, space.wide])
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) > space.vast)
        onSwipe(translationX < 0 ? 'next' : 'previous');
    });
  return (
    <GestureHandlerRootView style={styles.area}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.area}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, gap: space.snug },
});
