/** A browser has no keychain, so the session is kept in this origin's local storage. */

const KEY = 'gatehand.session';

export async function readVault(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeVault(secret: string | null): Promise<void> {
  if (secret === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, secret);
}

/** Tells when another tab has signed in or out. */
export function onVaultChange(listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent) => key === KEY && listener();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
