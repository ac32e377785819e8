/** The icon, word and colour of each status of an entry. */

import type { MembershipStatus, TransponderStatus } from '../../../domain/records';
import type { Status } from '../ui';

export const MEMBERSHIP: Record<MembershipStatus, Status> = {
  unverified: { icon: 'card-outline', word: 'Unverified', tone: 'faint' },
  valid: { icon: 'card-outline', word: 'Valid', tone: 'green' },
  expired: { icon: 'card', word: 'Expired', tone: 'red' },
  mismatch: { icon: 'card', word: 'Mismatch', tone: 'red' },
};

export const TRANSPONDER: Record<TransponderStatus, Status> = {
  unverified: { icon: 'radio-outline', word: 'Unverified', tone: 'faint' },
  verified: { icon: 'radio-outline', word: 'Verified', tone: 'green' },
  mismatch: { icon: 'radio', word: 'Mismatch', tone: 'red' },
  notSeen: { icon: 'radio', word: 'Not seen', tone: 'amber' },
};

export function checkInStatus(checkedIn: boolean): Status {
  return checkedIn
    ? { icon: 'checkmark-circle', word: 'Checked in', tone: 'green' }
    : { icon: 'ellipse-outline', word: 'Not checked in', tone: 'amber' };
}

export const NO_ENTRIES = {
  icon: 'clipboard-outline',
  title: 'No entries yet',
  body: 'Riders appear here as soon as the desktop program publishes them.',
} as const;
