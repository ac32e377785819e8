/** Each role as an option, with what it lets a person do. */

import { ROLE_LABELS } from '../../../domain/permissions';
import type { Role } from '../../../domain/records';

const DUTIES: Record<Role, string> = {
  promoter: 'Everything, and the staff',
  checkin: 'Checks in, verifies, edits and transfers',
  stager: 'Marks riders present and fixes bikes',
  announcer: 'Reads the line-ups',
  scorer: 'Scores motos by hand',
};

export function roleChoices<Offered extends Role>(roles: readonly Offered[]) {
  return roles.map((value) => ({ value, title: ROLE_LABELS[value], detail: DUTIES[value] }));
}
