/** Guards the browser's own ways out of a page, until the result is called. */

export function guardPage(onBack: () => void): () => void {
  const guarding = new AbortController();
  const { signal } = guarding;
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  // The router follows the browser's Back without asking the screen, so it is stopped here.
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      onBack();
    },
    { signal },
  );
  return () => guarding.abort();
}
