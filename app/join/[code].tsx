/** A join link. It hands its code to the Event Picker, by way of Sign in if need be. */

import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useSession, useSettings } from '../../src/hooks';

export default function JoinRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { signedIn } = useSession();
  const { changeSettings } = useSettings();
  const next = signedIn ? '/' : '/sign-in';
  useEffect(() => {
    changeSettings({ pendingJoinCode: code });
    router.dismissTo(next);
  }, [code, changeSettings, next]);
  return null;
}
