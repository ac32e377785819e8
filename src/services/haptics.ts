/** The tick that confirms a tap or a scan to someone who isn't looking at the screen. */

import * as Haptics from 'expo-haptics';

export function tick(): void {
  // A device with no motor, or with haptics turned off, just stays still.
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => {});
}
