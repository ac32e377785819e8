/** The tower's state in the operator's words. */

import { clockTime } from '../../domain/dates';
import type { MotoStatus } from '../../domain/records';
import { isRefusal } from '../../domain/refusal';
import { dotted } from '../../domain/wording';
import type { FeedStatus } from '../feed/followFeed';
import type { Codes } from '../tower/codes';
import type { Question } from '../tower/desk';
import type { TowerStatus } from '../tower/openTower';
import { atMost, inColumns } from './print';

/** Leaves room for a prompt or the live status on a terminal of 24 rows. */
export const MOST_LISTED = 12;

export function codeLines({ joinCode, promoterCode, expiresAt }: Codes): string[] {
  return inColumns([
    ['Join code:', joinCode, 'for the crew'],
    ["Promoter's code:", promoterCode, `works once, until ${clockTime(expiresAt)}`],
  ]);
}

export function troubleLine(trouble: Error): string {
  return isRefusal(trouble, 'signed_out')
    ? 'The server does not know this key. Check GATEHAND_DESKTOP_KEY.'
    : trouble.message;
}

export function serverLine({ trouble }: TowerStatus): string {
  return trouble ? `${troubleLine(trouble)} Everything is kept, and tried again.` : 'Connected';
}

const RACE_STATES: Record<MotoStatus, string> = {
  scheduled: '',
  staging: 'in staging',
  onGate: 'on the gate',
  racing: 'racing',
  finished: 'finished',
};

export const raceState = (status: MotoStatus) => RACE_STATES[status];

export function currentLine({ races, current, next }: TowerStatus): string {
  if (current) return dotted([current.name, raceState(current.status)]);
  return races.length > 0 && !next ? 'Every race has been run' : 'No race has been called';
}

export function feedLine({ connected, host, port, run, flag }: FeedStatus): string {
  if (!connected) return `Nothing answers at ${host}:${port}. Trying again.`;
  return dotted(['Connected', run !== undefined && (run || 'no run'), flag && `${flag} flag`]);
}

export function questionLines({ text, details }: Question): string[] {
  return [text, ...atMost(MOST_LISTED, details, 'rider').map((line) => `  ${line}`)];
}
