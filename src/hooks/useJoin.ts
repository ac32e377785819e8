/** Joining an event, by a typed code or by the one from a link. */

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { checked } from '../../domain/checked';
import { typedJoinCode } from '../../domain/joinCodes';
import { placesIn } from '../services/places';
import { useSettings } from './useSettings';
import { useShift } from './useShift';

export function useJoin() {
  const shift = useShift();
  const queries = useQueryClient();
  const { pendingJoinCode, changeSettings } = useSettings();
  const [code, setCode] = useState('');

  const { mutate, reset, isPending, error } = useMutation({
    onMutate: (typed: string) => setCode(typed),
    async mutationFn(typed: string) {
      const joinCode = checked(typedJoinCode, typed);
      const event = await shift.call((api) => api.joinEvent(joinCode));
      shift.clearRemoval(event.id);
      void queries.invalidateQueries({ queryKey: ['events'] });
      setCode('');
      router.push(placesIn(event.id).home);
    },
  });

  useEffect(() => {
    if (!pendingJoinCode) return;
    changeSettings({ pendingJoinCode: '' });
    mutate(pendingJoinCode);
  }, [pendingJoinCode, changeSettings, mutate]);

  return {
    code,
    changeCode(typed: string) {
      setCode(typed);
      reset();
    },
    join: () => mutate(code),
    joining: isPending,
    error: error?.message,
  };
}
