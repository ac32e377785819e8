/** The icon, word and colour of a moto's status and of a rider's presence. */

import type { MotoStatus, Presence } from '../../../domain/records';
import type { Status } from '../ui';

export const MOTO_STATUS: Record<MotoStatus, Status> = {
  scheduled: { icon: 'time-outline', word: 'Scheduled', tone: 'faint' },
  staging: { icon: 'people-outline', word: 'Staging', tone: 'amber' },
  onGate: { icon: 'stopwatch-outline', word: 'On the gate', tone: 'indigo' },
  racing: { icon: 'speedometer-outline', word: 'Racing', tone: 'green' },
  finished: { icon: 'flag-outline', word: 'Finished', tone: 'faint' },
};

export const PRESENCE: Record<Presence, Status> = {
  unknown: { icon: 'square-outline', word: 'Waiting', tone: 'faint' },
  present: { icon: 'checkbox', word: 'Present', tone: 'green' },
  noShow: { icon: 'close-circle', word: 'No-show', tone: 'red' },
};

export const CURRENT: Status = { icon: 'play', word: 'Current', tone: 'indigo' };

export const NO_MOTOS = {
  icon: 'flag-outline',
  title: 'No motos yet',
  body: 'The race order appears here as soon as the desktop program publishes it.',
} as const;

export const NO_RIDERS = {
  icon: 'people-outline',
  title: 'No riders in this moto',
  body: 'They appear here when the desktop program draws the gate picks.',
} as const;
