/** Checks a rider's entries in or out, with Undo. */

import { useCallback } from 'react';
import { plateAndName } from '../../domain/names';
import type { Entry, Racer } from '../../domain/records';
import type { Intent } from '../../domain/writes';
import { useSubmit } from './useSubmit';

function setting(entries: Entry[], checkedIn: boolean): Intent[] {
  return entries.map(({ id }) => ({ kind: 'checkIn', targetId: id, input: { checkedIn } }));
}

export function useCheckIn() {
  const submit = useSubmit();
  return useCallback(
    (racer: Racer, entries: Entry[], checkedIn = true) =>
      submit(setting(entries, checkedIn), {
        message: `${plateAndName(racer)} ${checkedIn ? 'checked in' : 'is no longer checked in'}`,
        undo: setting(entries, !checkedIn),
      }),
    [submit],
  );
}
