/** Caches the production build, so that it starts with the network off. */
export function registerServiceWorker(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/service-worker.js').catch((error: unknown) => {
    console.warn('Service worker registration failed; offline start is unavailable', error);
  });
}
