import type { AcquireStorage } from './storageAccess';

/** A phone runs one instance of the app, which always has its storage. */
export const acquireStorage: AcquireStorage = async () => 'granted';
