/** Opens the event in the address, and polls it for as long as this screen is the one in view. */

import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { SECOND } from '../../domain/limits';
import { useSettings } from './useSettings';
import { useShift } from './useShift';

const POLL_EVERY = 2 * SECOND;

function skipSubscription() {
  return () => {};
}

export function useOpenEvent() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const shift = useShift();
  const { lastEventId, changeSettings } = useSettings();
  const inView = useIsFocused();
  const feed = useMemo(() => shift.feedOf(eventId), [shift, eventId]);
  const role = useStore(feed.store, (state) => state.view?.role);
  // A covered screen does not subscribe. It reads the view again on focus or when the role changes.
  const view = useSyncExternalStore(
    inView ? feed.store.subscribe : skipSubscription,
    () => feed.store.getState().view,
  );
  const removed = useStore(shift.store, (state) => eventId in state.removedFrom);

  const poll = useQuery({
    queryKey: ['day', eventId],
    queryFn: () => feed.refresh().then(() => null),
    refetchInterval: POLL_EVERY,
    subscribed: inView && !removed,
    // The feed tells screens of changes. The query matters to them only while there is nothing else.
    notifyOnChangeProps: role ? [] : ['error'],
  });

  const reopenAt = role && !removed ? eventId : '';
  const settled = inView && (removed || role !== undefined);
  useEffect(() => {
    if (settled && lastEventId !== reopenAt) changeSettings({ lastEventId: reopenAt });
  }, [settled, lastEventId, reopenAt, changeSettings]);

  useEffect(() => {
    if (removed && inView) router.dismissTo('/');
  }, [removed, inView]);

  return {
    eventId,
    feed,
    view: removed ? undefined : view,
    error: poll.error,
    retry: poll.refetch,
  };
}
