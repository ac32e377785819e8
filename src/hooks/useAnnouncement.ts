/** Has a screen reader say a message when it changes. Spread the result on the view that shows it. */

import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const LIVE_REGION = { role: 'status', 'aria-live': 'polite' } as const;

export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return LIVE_REGION;
}
