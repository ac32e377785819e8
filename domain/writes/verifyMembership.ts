/** Records what a membership card says. The status follows from it. */

import { z } from 'zod';
import { racerDetails, text } from '../fields';
import { riderLabel } from '../labels';
import { LIMITS } from '../limits';
import { requireRow } from '../raceDay';
import { prevails, stamped } from '../stamps';
import { defineWrite } from './definition';
import { applyRacerEdit } from './editRacer';

const card = racerDetails.pick({ memberNumber: true, memberExpiry: true });

export const verifyMembership = defineWrite({
  method: 'POST',
  path: '/entries/:id/membership',
  summary: 'Record a membership card',
  target: 'entries',
  ability: 'verify',
  input: z.object({
    ...card.shape,
    scannedName: text('The name on the card', 2 * LIMITS.name + 2).optional(),
    seen: card.optional(),
  }),

  apply(entry, { memberNumber, memberExpiry, scannedName = '', seen }, context) {
    const racer = requireRow(context.day, 'racers', entry.racerId);
    const latest = prevails(context.stamp, racer.stamps?.scannedName);
    const named = latest ? stamped({ ...racer, scannedName }, 'scannedName', context.stamp) : racer;
    const outcome = applyRacerEdit(
      named,
      { fields: { memberNumber, memberExpiry }, seen },
      context,
    );
    return named.scannedName === scannedName
      ? outcome
      : { ...outcome, overruled: 'A later check of this membership was kept.' };
  },

  describe: (entry, _card, day) => `Verify the membership of ${riderLabel(day, entry)}`,
});
