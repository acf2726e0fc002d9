import { openDatabaseAsync } from 'expo-sqlite';

import type { AcquireStorage } from './storageAccess';

const LOCK_NAME = 'pith-storage';
const RELOAD_COUNT_KEY = 'pith-storage-reload-count';
const MAX_RELOAD_COUNT = 8;
const RELOAD_DELAY_MS = 400;
const FILE_POOL_DIRECTORY = 'expo-sqlite';
/** Twice expo-sqlite's default, which leaves room for corrupt user databases to be kept. */
const FILE_POOL_SIZE = 12;

let tabLock: Promise<void> | undefined;

/** Resolves once this tab has the lock, which it then holds until it closes. */
function acquireTabLock(onBlocked: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdLock = (): Promise<never> => {
      resolve();
      return new Promise(() => {});
    };
    navigator.locks
      .request(LOCK_NAME, { ifAvailable: true }, (lock) => {
        if (lock) return holdLock();
        onBlocked();
        return navigator.locks.request(LOCK_NAME, holdLock);
      })
      .catch(reject);
  });
}

/**
 * expo-sqlite creates its pool of files only when there are none. A reload during that step would
 * leave too few for the databases and their journals, so this adds the missing empty files.
 */
async function completeFilePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(FILE_POOL_DIRECTORY, { create: true });
  const fileNames: string[] = [];
  for await (const fileName of directory.keys()) fileNames.push(fileName);
  if (fileNames.length === 0) return;
  for (let fileCount = fileNames.length; fileCount < FILE_POOL_SIZE; fileCount++) {
    await directory.getFileHandle(crypto.randomUUID(), { create: true });
  }
}

/**
 * After a reload, the previous page's worker can hold the files for a moment. expo-sqlite's worker
 * does not recover from a failed start, so the retry is another reload.
 */
async function startSqliteWorker(): Promise<void> {
  try {
    await (await openDatabaseAsync(':memory:')).closeAsync();
    sessionStorage.removeItem(RELOAD_COUNT_KEY);
  } catch (error) {
    const reloadCount = Number(sessionStorage.getItem(RELOAD_COUNT_KEY));
    if (reloadCount >= MAX_RELOAD_COUNT) {
      sessionStorage.removeItem(RELOAD_COUNT_KEY);
      throw error;
    }
    sessionStorage.setItem(RELOAD_COUNT_KEY, String(reloadCount + 1));
    await new Promise(() => setTimeout(() => location.reload(), RELOAD_DELAY_MS));
  }
}

export const acquireStorage: AcquireStorage = async (onBlocked) => {
  if (!window.isSecureContext) return 'insecure-context';
  try {
    tabLock ??= acquireTabLock(onBlocked);
    await tabLock;
    await completeFilePool();
    await startSqliteWorker();
    // Not awaited: a browser may ask the user, and the app works with either answer.
    void navigator.storage.persist();
    return 'granted';
  } catch {
    return 'unavailable';
  }
};
