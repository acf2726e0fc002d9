/** A phone app has all its files installed already. */
export function registerServiceWorker(): void {}
