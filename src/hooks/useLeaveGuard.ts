/** Holds the user on a screen with unsaved text until they choose to lose it. */

import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { guardPage } from '../services/leavingPage';

export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setWayOut(data.action));
  useEffect(() => (unsaved ? guardPage(navigation.goBack) : undefined), [unsaved, navigation]);
  return {
    asking: wayOut !== undefined,
    stay: () => setWayOut(undefined),
    leave() {
      setWayOut(undefined);
      if (wayOut) navigation.dispatch(wayOut);
    },
  };
}
