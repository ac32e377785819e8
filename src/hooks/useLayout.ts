/** How much room there is, and how large text runs in it. */

import { useWindowDimensions } from 'react-native';
import { span } from '../theme';
import { useAppearance } from './useAppearance';

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const scale = useAppearance().textScale * fontScale;
  return {
    width,
    isTablet: width >= span.tablet,
    /** The app's text size times the phone's own. */
    scale,
    /** Large text on a small phone, where things that share a line must stack. */
    isCramped: width / scale < 330,
  };
}
