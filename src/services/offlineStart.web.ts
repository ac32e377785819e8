/** Installs the service worker that lets the browser app start with no network. */

/** A new release waits for the next start, so the page is never swapped under someone's hands. */
export async function prepareOfflineStart(): Promise<void> {
  // Only a build has a worker, and a browser allows one only over HTTPS.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (waiting) {
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  await navigator.serviceWorker.register('/service-worker.js');
  // Asks the browser not to clear the queue when it runs short of room.
  await navigator.storage.persist();
}
