/** Calls `listener` when the tab is hidden, which also precedes closing and reloading it. */
export function subscribeToSuspension(listener: () => void): () => void {
  const abortController = new AbortController();
  const options = { signal: abortController.signal };
  document.addEventListener('visibilitychange', () => document.hidden && listener(), options);
  window.addEventListener('pagehide', listener, options);
  return () => abortController.abort();
}
