/** Checking the transponder on a bike, and assigning a rented one. */

import { useState } from 'react';
import { typedTransponderId } from '../../domain/fields';
import { plateAndName } from '../../domain/names';
import type { Entry, Racer } from '../../domain/records';
import { transponderKey } from '../../domain/transponder';
import { carriesOtherTransponder } from '../../domain/verdictReasons';
import type { Intent } from '../../domain/writes';
import { useSubmit } from './useSubmit';

export function useTransponderCheck(racer: Racer, entry: Entry) {
  const submit = useSubmit();
  const [{ typed, error }, setInput] = useState<{ typed: string; error?: string }>({ typed: '' });
  const checkOf = (transponderId: string): Intent => ({
    kind: 'verifyTransponder',
    targetId: entry.id,
    input: { transponderId },
  });

  return {
    typed,
    error,
    /** False once the field holds another ID than the verified one, which is what `assign` saves. */
    canAssign:
      carriesOtherTransponder(racer) &&
      (typed === '' ||
        transponderKey(typedTransponderId.safeParse(typed).data ?? '') === racer.transponderRead),
    change: (text: string) => setInput({ typed: text }),

    verify(text = typed) {
      const parsed = typedTransponderId.safeParse(text);
      setInput({ typed: text, error: parsed.error?.issues[0]?.message });
      if (parsed.success) void submit([checkOf(parsed.data)]);
    },

    assign() {
      const transponderId = racer.transponderRead;
      const input = { fields: { transponderId }, seen: { transponderId: racer.transponderId } };
      // A new ID resets the status, so the check is recorded again behind it.
      void submit([{ kind: 'editRacer', targetId: racer.id, input }, checkOf(transponderId)], {
        message: `Transponder ${transponderId} assigned to ${plateAndName(racer)}`,
      });
    },
  };
}
