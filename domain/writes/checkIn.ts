/** Checks one entry in, or takes that back. It sets a value, so sending it twice does no harm. */

import { z } from 'zod';
import { className, riderLabel } from '../labels';
import { Refusal } from '../refusal';
import { prevails, stamped } from '../stamps';
import { defineWrite } from './definition';

export const checkIn = defineWrite({
  method: 'POST',
  path: '/entries/:id/checkin',
  summary: 'Check an entry in, or undo that',
  target: 'entries',
  ability: 'checkIn',
  input: z.object({ checkedIn: z.boolean('checkedIn must be true or false.') }),

  apply(entry, { checkedIn }, { stamp }) {
    if (entry.withdrawn) throw new Refusal('conflict', 'The desktop has withdrawn this entry.');
    const same = entry.checkedIn === checkedIn;
    if (!prevails(stamp, entry.stamps?.checkedIn)) {
      const later = entry.checkedIn ? 'checked this rider in' : 'undid this check-in';
      return { changes: {}, overruled: same ? undefined : `Someone ${later} after you.` };
    }
    const next = same ? entry : { ...entry, checkedIn, checkedInAt: checkedIn ? stamp.at : null };
    return { changes: { entries: [stamped(next, 'checkedIn', stamp)] } };
  },

  describe: (entry, { checkedIn }, day) =>
    `${checkedIn ? 'Check in' : 'Undo check-in for'} ${riderLabel(day, entry)}, ${className(day, entry.classId)}`,
});
