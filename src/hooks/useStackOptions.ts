/** Hides the navigator's own header, since every screen has ours. */

import { useAppearance } from './useAppearance';

export function useStackOptions() {
  const { palette } = useAppearance();
  return { headerShown: false, contentStyle: { backgroundColor: palette.page } };
}
