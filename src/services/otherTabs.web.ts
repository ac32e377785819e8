/** Tells when another tab of this browser has stored a write or a draft. */

export function onOtherTabWrite(listener: () => void): () => void {
  function onStorage({ key }: StorageEvent) {
    if (/^gatehand\/(queue|drafts)\//.test(key ?? '')) listener();
  }
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
