import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { copyCatalogAsset } from './copyCatalogAsset';
import type { FoodRepository } from './foodRepository';
import { getCatalogDirectory } from './getCatalogDirectory';
import { readDetails } from './metadataQueries';
import { createSqliteFoodRepository } from './sqliteFoodRepository';

const DATABASE_NAME = 'catalog.db';

export interface CatalogInstaller {
  /** Installs the bundled catalog if none or another version is installed. Rejects if it is corrupt. */
  open(): Promise<FoodRepository>;
  /** Replaces the installed catalog with the bundled one, and opens it. */
  reinstall(): Promise<FoodRepository>;
  /** Resolves to false if the open catalog is corrupt. */
  checkIntegrity(): Promise<boolean>;
}

/** Resolves to null for an empty database, which is what opening a missing file creates. */
async function readInstalledVersion(database: SQLiteDatabase): Promise<string | null> {
  const schemaRow = await database.getFirstAsync('SELECT 1 FROM sqlite_master');
  return schemaRow === null ? null : (await readDetails(database)).version;
}

async function assertIntegrity(database: SQLiteDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (row?.quick_check !== 'ok') throw new Error(`quick_check failed: ${row?.quick_check}`);
}

export function createCatalogInstaller(assetId: number, bundledVersion: string): CatalogInstaller {
  let connection: SQLiteDatabase | null = null;

  async function getConnection(): Promise<SQLiteDatabase> {
    if (!connection) {
      const options = { useNewConnection: true };
      connection = await openDatabaseAsync(DATABASE_NAME, options, getCatalogDirectory());
      await connection.execAsync('PRAGMA query_only = ON');
    }
    return connection;
  }

  async function reinstall(): Promise<FoodRepository> {
    const previousConnection = connection;
    connection = null;
    await previousConnection?.closeAsync();
    await copyCatalogAsset(assetId, DATABASE_NAME);

    const database = await getConnection();
    const version = await readInstalledVersion(database);
    if (version !== bundledVersion) {
      throw new Error(`Copied catalog has version ${version}; expected ${bundledVersion}`);
    }
    await assertIntegrity(database);
    return createSqliteFoodRepository(database);
  }

  async function open(): Promise<FoodRepository> {
    const database = await getConnection();
    const isCurrent = (await readInstalledVersion(database)) === bundledVersion;
    return isCurrent ? createSqliteFoodRepository(database) : reinstall();
  }

  async function checkIntegrity(): Promise<boolean> {
    try {
      await assertIntegrity(await getConnection());
      return true;
    } catch {
      return false;
    }
  }

  return { open, reinstall, checkIntegrity };
}
