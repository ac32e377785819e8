/** Says when the device is offline, a change came back or the desktop is away. A tap shows more. */

import { router } from 'expo-router';
import { counted } from '../../../domain/wording';
import { useSyncStatus } from '../../hooks';
import { Banner, type Status } from '../ui';

interface SyncBannerProps {
  desktopAway?: boolean;
  uncached?: boolean;
  /** Shows exactly one strip: the first warning, or that all is well. */
  steady?: boolean;
}

export const DESKTOP_AWAY: Status = {
  tone: 'amber',
  icon: 'desktop-outline',
  word: 'Desktop not connected',
};
const CONNECTED: Status = { tone: 'green', icon: 'cloud-done-outline', word: 'Connected' };
const UNREADABLE: Status = {
  tone: 'red',
  icon: 'alert-circle-outline',
  word: "Saved changes can't be read",
};
const UNCACHED: Status = {
  tone: 'amber',
  icon: 'save-outline',
  word: 'Storage full: event not kept offline',
};

export function SyncBanner({ desktopAway, uncached, steady }: SyncBannerProps) {
  const { offline, pending, returned, unreadable } = useSyncStatus();

  const warnings: Status[] = [];
  if (offline) {
    // A steady banner shows only this first warning, so it must report refusals too.
    const includesRefusals = steady && returned > 0;
    warnings.push({
      tone: includesRefusals ? 'red' : 'amber',
      icon: 'cloud-offline-outline',
      word: `Offline – ${pending} changes pending${includesRefusals ? `, ${returned} refused` : ''}`,
    });
  }
  if (returned > 0) {
    const word = `${counted(returned, 'change was', 'changes were')} refused. See why`;
    warnings.push({ tone: 'red', icon: 'alert-circle-outline', word });
  }
  if (unreadable) warnings.push(UNREADABLE);
  // A device that is itself offline knows nothing of the desktop.
  if (desktopAway && !offline) warnings.push(DESKTOP_AWAY);
  if (uncached) warnings.push(UNCACHED);

  return (steady ? [warnings[0] ?? CONNECTED] : warnings).map((status, index) => (
    <Banner
      key={index}
      {...status}
      onPress={() =>
        router.push({
          pathname: '/changes',
          params: status === DESKTOP_AWAY ? { desktop: 'away' } : {},
        })
      }
    />
  ));
}
