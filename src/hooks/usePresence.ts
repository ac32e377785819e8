/** Marks riders present or no-show, with Undo. */

import { useCallback } from 'react';
import { PRESENCE_LABELS } from '../../domain/labels';
import { plateAndName } from '../../domain/names';
import type { Presence } from '../../domain/records';
import type { GateRider } from '../../domain/staging';
import type { Intent } from '../../domain/writes';
import { useSubmit } from './useSubmit';

function marking(targetId: string, presence: Presence): Intent {
  return { kind: 'markPresence', targetId, input: { presence } };
}

export function usePresence() {
  const submit = useSubmit();
  return useCallback(
    (riders: Pick<GateRider, 'pick' | 'racer'>[], presence: Presence) => {
      const changing = riders.filter(({ pick }) => pick.presence !== presence);
      const [first, second] = changing;
      if (!first) return;
      void submit(
        changing.map(({ pick }) => marking(pick.id, presence)),
        {
          message: `${second ? `${changing.length} riders` : plateAndName(first.racer)} marked ${PRESENCE_LABELS[presence]}`,
          undo: changing.map(({ pick }) => marking(pick.id, pick.presence)),
        },
      );
    },
    [submit],
  );
}
