/** Home's tiles: who sees each, where it leads, and its live line. */

import { where } from '../../../domain/collections';
import { checkInLabel } from '../../../domain/labels';
import type { Ability } from '../../../domain/permissions';
import type { RaceDay } from '../../../domain/raceDay';
import { gateClasses, gatesAfter, gatesOf, gateWith } from '../../../domain/staging';
import { counted } from '../../../domain/wording';
import type { IconName } from '../ui';

interface Tile {
  title: string;
  icon: IconName;
  needs: Ability;
  place: 'entries' | 'staging' | 'announcer' | 'scoring' | 'staff';
  summary: (day: RaceDay) => string;
}

function nextGate(day: RaceDay): string {
  const gates = gatesOf(day.motos);
  const [next] = gatesAfter(gates, gateWith(gates, day.event.currentMotoId));
  if (next) return `Next: race ${next.order}, ${gateClasses(day, next)}`;
  return gates.length > 0 ? 'No more races to stage' : 'No motos yet';
}

function currentGate(day: RaceDay): string {
  const current = gateWith(gatesOf(day.motos), day.event.currentMotoId);
  return current ? `Now: race ${current.order}, ${gateClasses(day, current)}` : 'No current moto';
}

function resultsSoFar({ results }: RaceDay): string {
  const count = (status: string) => where(results, (result) => result.status === status).length;
  return `${counted(count('accepted'), 'result')} accepted, ${count('submitted')} waiting`;
}

export const TILES: Tile[] = [
  {
    title: 'Race Entries',
    icon: 'clipboard-outline',
    needs: 'checkIn',
    place: 'entries',
    summary: (day) => checkInLabel(day.entries.values()),
  },
  {
    title: 'Staging',
    icon: 'flag-outline',
    needs: 'markPresence',
    place: 'staging',
    summary: nextGate,
  },
  {
    title: 'Announcer',
    icon: 'mic-outline',
    needs: 'announce',
    place: 'announcer',
    summary: currentGate,
  },
  {
    title: 'Manual Scoring',
    icon: 'trophy-outline',
    needs: 'submitResult',
    place: 'scoring',
    summary: resultsSoFar,
  },
  {
    title: 'Staff',
    icon: 'people-outline',
    needs: 'manageStaff',
    place: 'staff',
    summary: () => 'Join code, members and roles',
  },
];
