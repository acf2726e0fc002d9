export type StorageAccess = 'granted' | 'insecure-context' | 'unavailable';

/** Resolves once databases may be opened. Calls `onBlocked` if another instance holds them. */
export type AcquireStorage = (onBlocked: () => void) => Promise<StorageAccess>;
