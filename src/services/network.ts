/** Tells when the phone gains or loses a network. */

import NetInfo from '@react-native-community/netinfo';

// NetInfo's own probe calls a third party. Our calls' outcomes tell whether the server is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
