/** Tells when the browser gains or loses a network. In Chromium, NetInfo misses these two events. */

export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  const watching = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
  }
  return () => watching.abort();
}
