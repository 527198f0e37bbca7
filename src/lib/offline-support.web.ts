/** Registers the worker that `scripts/build-service-worker.ts` writes. If a browser refuses, the app still runs online. */
export function enableOfflineSupport(): void {
  navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
}
