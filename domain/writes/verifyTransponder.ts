/** Records which transponder was on the bike. The status follows from it. */

import { z } from 'zod';
import { typedTransponderId } from '../fields';
import { riderLabel } from '../labels';
import { requireRow } from '../raceDay';
import { transponderKey } from '../transponder';
import { defineWrite } from './definition';
import { racerWithVerdicts } from './editRacer';

export const verifyTransponder = defineWrite({
  method: 'POST',
  path: '/entries/:id/transponder',
  summary: 'Record the transponder found on the bike',
  target: 'entries',
  ability: 'verify',
  input: z.object({ transponderId: typedTransponderId }),

  apply(entry, { transponderId }, { day, stamp }) {
    const racer = requireRow(day, 'racers', entry.racerId);
    const transponderRead = transponderKey(transponderId);
    if (racer.transponderReadAt !== null && racer.transponderReadAt > stamp.at) {
      const later = `A later check found transponder ${racer.transponderRead} on this bike.`;
      return {
        changes: {},
        overruled: racer.transponderRead === transponderRead ? undefined : later,
      };
    }
    // A new ID resets the check, also one that was made before it and arrives after.
    const entered = transponderKey(racer.transponderId) === transponderRead;
    if (!entered && (racer.stamps?.transponderId?.at ?? '') > stamp.at) {
      return {
        changes: {},
        overruled: "This racer's transponder ID was changed after your check.",
      };
    }
    return {
      changes: racerWithVerdicts(day, { ...racer, transponderRead, transponderReadAt: stamp.at }),
    };
  },

  describe: (entry, { transponderId }, day) =>
    `Verify transponder ${transponderId} for ${riderLabel(day, entry)}`,
});
