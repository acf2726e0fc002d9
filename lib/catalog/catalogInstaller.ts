import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import type { CatalogDetails } from '@/lib/nutrition/table';

import { copyCatalogAsset } from './copyCatalogAsset';
import type { FoodRepository } from './foodRepository';
import { getCatalogDirectory } from './getCatalogDirectory';
import { assertIntegrity, type RunCheckStep } from './integrityCheck';
import { readDetails } from './metadataQueries';
import { runBackgroundCheck } from './runBackgroundCheck';
import { createSqliteFoodRepository } from './sqliteFoodRepository';

const DATABASE_NAME = 'catalog.db';

export interface CatalogInstaller {
  /** Tests whether an earlier launch installed a catalog of any version. */
  isInstalled(): Promise<boolean>;
  /**
   * Starts to read an installed catalog of the bundled version, for the next `open`. It installs
   * nothing, never rejects, and resolves as soon as another database can be opened.
   */
  preload(): Promise<void>;
  /** Installs the bundled catalog if none or another version is installed. Rejects if it is corrupt. */
  open(): Promise<FoodRepository>;
  /** Replaces the installed catalog with the bundled one, and opens it. */
  reinstall(): Promise<FoodRepository>;
  /** Resolves to false if the open catalog is corrupt. */
  checkIntegrity(): Promise<boolean>;
  /** Like `checkIntegrity`, but takes as long as it needs to delay no query. */
  checkIntegrityInBackground(): Promise<boolean>;
}

/** Resolves to null for an empty database, which is what opening a missing file creates. */
async function readInstalledDetails(database: SQLiteDatabase): Promise<CatalogDetails | null> {
  const schemaRow = await database.getFirstAsync('SELECT 1 FROM sqlite_master');
  return schemaRow === null ? null : readDetails(database);
}

async function openConnection(): Promise<SQLiteDatabase> {
  const options = { useNewConnection: true };
  const database = await openDatabaseAsync(DATABASE_NAME, options, getCatalogDirectory());
  await database.execAsync('PRAGMA query_only = ON');
  return database;
}

async function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  const [outcome] = await Promise.allSettled([promise]);
  return outcome.status === 'fulfilled';
}

export function createCatalogInstaller(assetId: number, bundledVersion: string): CatalogInstaller {
  let connection: SQLiteDatabase | null = null;
  let preloadedRepository: Promise<FoodRepository | null> | null = null;
  // The file is never replaced while a check has it open.
  const enqueueTask = pLimit(1);

  async function getConnection(): Promise<SQLiteDatabase> {
    connection ??= await openConnection();
    return connection;
  }

  async function reinstall(): Promise<FoodRepository> {
    const previousConnection = connection;
    connection = null;
    preloadedRepository = null;
    await previousConnection?.closeAsync();
    await copyCatalogAsset(assetId, DATABASE_NAME);

    const database = await getConnection();
    const details = await readInstalledDetails(database);
    if (details?.version !== bundledVersion) {
      throw new Error(`Copied catalog has version ${details?.version}; expected ${bundledVersion}`);
    }
    await assertIntegrity(database);
    return createSqliteFoodRepository(database, details);
  }

  /** Resolves to null if the installed version is not the bundled one. */
  async function readInstalledCatalog(): Promise<FoodRepository | null> {
    const database = await getConnection();
    const details = await readInstalledDetails(database);
    return details?.version === bundledVersion
      ? createSqliteFoodRepository(database, details)
      : null;
  }

  async function preload(): Promise<void> {
    if (!(await isFulfilled(getConnection()))) return;
    // `open` repeats a failed read, and reports its error.
    preloadedRepository = enqueueTask(readInstalledCatalog).catch(() => null);
  }

  async function open(): Promise<FoodRepository> {
    return (await preloadedRepository) ?? (await readInstalledCatalog()) ?? reinstall();
  }

  const runCheckStep: RunCheckStep = (task) =>
    enqueueTask(async () => {
      const database = await openConnection();
      try {
        return await task(database);
      } finally {
        await database.closeAsync();
      }
    });

  return {
    isInstalled: () => isFulfilled(getConnection().then(readDetails)),
    preload,
    open,
    reinstall: () => enqueueTask(reinstall),
    checkIntegrity: () => isFulfilled(runCheckStep(assertIntegrity)),
    checkIntegrityInBackground: () => isFulfilled(runBackgroundCheck(runCheckStep)),
  };
}
