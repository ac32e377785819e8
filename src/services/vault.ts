/** The one secret that the app keeps, in the phone's keychain. */

import * as SecureStore from 'expo-secure-store';

const KEY = 'gatehand.session';

export function readVault(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

export function writeVault(secret: string | null): Promise<void> {
  return secret === null ? SecureStore.deleteItemAsync(KEY) : SecureStore.setItemAsync(KEY, secret);
}

/** Only this app writes to its keychain entry. */
export function onVaultChange(_listener: () => void): () => void {
  return () => {};
}
