/** A join link. It hands its code to the Event Picker, by way of Sign in if need be. */

import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '../../src/hooks';

export default function JoinRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { signedIn, holdInvitation } = useSession();
  const next = signedIn ? '/' : '/sign-in';
  useEffect(() => {
    holdInvitation(code);
    router.dismissTo(next);
  }, [code, holdInvitation, next]);
  return null;
}
