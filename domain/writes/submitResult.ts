/** Sends a hand-scored finishing order to the desktop. The result takes the write's id. */

import { z } from 'zod';
import { recordId } from '../fields';
import { motoLabel } from '../labels';
import { LIMITS } from '../limits';
import { lineup } from '../lineups';
import { finishFlag, type ManualResult } from '../records';
import { Refusal } from '../refusal';
import { inFinishingOrder, requireWholeResult } from '../results';
import { defineWrite } from './definition';

export const submitResult = defineWrite({
  method: 'POST',
  path: '/motos/:id/results',
  summary: 'Submit a hand-scored result',
  target: 'motos',
  ability: 'submitResult',
  input: z.object({
    rows: z
      .array(z.object({ entryId: recordId, place: z.int().nullable(), flag: finishFlag }))
      .min(1, 'A result needs at least one rider.')
      .max(LIMITS.picksPerMoto, `A result can have at most ${LIMITS.picksPerMoto} riders.`),
  }),

  apply(moto, { rows }, { day, writeId, actor, stamp }) {
    if (moto.withdrawn) throw new Refusal('conflict', 'The desktop has withdrawn this moto.');
    requireWholeResult(
      lineup(day, moto.id).map((pick) => pick.entryId),
      rows,
    );
    const result: ManualResult = {
      id: writeId,
      motoId: moto.id,
      scorerId: actor.userId,
      rows: inFinishingOrder(rows),
      status: 'submitted',
      reason: '',
      submittedAt: stamp.at,
    };
    return { changes: { results: [result] } };
  },

  describe: (moto, _result, day) => `Submit the result of ${motoLabel(day, moto)}`,
});
