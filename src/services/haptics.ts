/** The tick that confirms a tap or a scan to someone who isn't looking at the screen. */

import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function tick(): void {
  // Android's own haptics, unlike its vibrator, need no permission.
  const felt =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  // A device with no motor just stays still.
  felt.catch(() => {});
}
