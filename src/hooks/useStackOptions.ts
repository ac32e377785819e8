/** Hides the navigator's own header, since every screen has ours. */

import { useAppearance } from './useAppearance';

export function useStackOptions() {
  const { palette } = useAppearance();
  return {
    headerShown: false,
    // From iOS 26 a swipe anywhere goes back by default, which conflicts with the app's own gestures.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: palette.page },
  };
}
