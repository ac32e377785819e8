/** The stager's mark on one gate pick. */

import { z } from 'zod';
import { PRESENCE_LABELS, riderLabel } from '../labels';
import { requireRow } from '../raceDay';
import { presence } from '../records';
import { prevails, stamped } from '../stamps';
import { defineWrite } from './definition';

export const markPresence = defineWrite({
  method: 'PUT',
  path: '/picks/:id/presence',
  summary: 'Mark a rider present or no-show',
  target: 'picks',
  ability: 'markPresence',
  input: z.object({ presence }),

  apply(pick, input, { stamp }) {
    if (prevails(stamp, pick.stamps?.presence)) {
      return {
        changes: { picks: [stamped({ ...pick, presence: input.presence }, 'presence', stamp)] },
      };
    }
    const later = `Someone marked this rider ${PRESENCE_LABELS[pick.presence]} after you.`;
    return { changes: {}, overruled: pick.presence === input.presence ? undefined : later };
  },

  describe(pick, input, day) {
    const rider = riderLabel(day, requireRow(day, 'entries', pick.entryId));
    const { order } = requireRow(day, 'motos', pick.motoId);
    return `Mark ${rider} ${PRESENCE_LABELS[input.presence]} in race ${order}`;
  },
});
