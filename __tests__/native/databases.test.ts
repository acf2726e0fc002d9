import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { SAMPLE_TABLE } from '@/dev/sampleTable';
import { createCatalogInstaller } from '@/lib/catalog/catalogInstaller';
import { getCatalogDirectory } from '@/lib/catalog/getCatalogDirectory';
import { openUserStore } from '@/lib/user/openUserStore';
import { buildDatabase } from '@/scripts/catalog/database/buildDatabase';

import { clearFileSystem } from './clearFileSystem';
import { getDatabaseFile, openDatabaseUris } from './fileBackedSqlite';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

jest.mock('expo-sqlite', () => jest.requireActual('./fileBackedSqlite'));

const ASSET_ID = 1;
const CORRUPT_CONTENT = 'not a database '.repeat(100);
const FAVOURITE = { foodId: 'usda-01123', addedAt: '2026-01-01T00:00:00.000Z' };
const hasEarlierInstall = async () => false;

// expo-asset reads from the app bundle on iOS, and extracts the resource to the cache on Android.
const assetFile =
  Platform.OS === 'ios'
    ? new File(Paths.bundle, 'catalog.db')
    : new File(Paths.cache, 'ExponentAsset-0123.db');
const installedFile = new File(getCatalogDirectory(), 'catalog.db');

async function writeCatalogAsset(version: string): Promise<void> {
  const database = await openSqlJsDatabase((await buildDatabase([SAMPLE_TABLE])).bytes);
  await database.runAsync('UPDATE catalog SET version = ?', version);
  assetFile.write(await database.serializeAsync());
}

/** Opens the catalog as a new launch does, and resolves to the version that it reports. */
async function openCatalogVersion(bundledVersion: string): Promise<string> {
  const installer = createCatalogInstaller(ASSET_ID, bundledVersion);
  await installer.preload();
  return (await installer.open()).getDetails().version;
}

/** Overwrites the last page, which leaves the schema and the version row readable. */
function corruptLastPage(file: File): void {
  const pageSize = 16384;
  file.write(file.bytesSync().fill(0xff, -pageSize));
}

function interruptNextCopy(): void {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    new File(destination.uri).write(assetFile.bytesSync().slice(0, 1000));
    throw new Error('ENOSPC');
  });
}

beforeEach(async () => {
  clearFileSystem();
  openDatabaseUris.clear();
  const asset = new Asset({ name: 'catalog', type: 'db', uri: assetFile.uri });
  Object.assign(asset, { downloaded: true, localUri: assetFile.uri });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  await writeCatalogAsset('v1');
});

afterEach(() => jest.restoreAllMocks());

describe('the first catalog install', () => {
  it('does not count as an earlier install', async () => {
    const installer = createCatalogInstaller(ASSET_ID, 'v1');
    await installer.preload();
    expect(await installer.isInstalled()).toBe(false);
  });

  it('copies the asset', async () => {
    expect(await openCatalogVersion('v1')).toBe('v1');
    expect(installedFile.base64Sync()).toBe(assetFile.base64Sync());
  });

  it('writes nothing to the directory that the device backs up', async () => {
    await openCatalogVersion('v1');
    expect(Paths.document.list()).toEqual([]);
  });

  it('rejects a missing asset', async () => {
    assetFile.delete();
    await expect(openCatalogVersion('v1')).rejects.toThrow('does not exist');
  });

  it('rejects an empty asset', async () => {
    assetFile.write('');
    await expect(openCatalogVersion('v1')).rejects.toThrow('has version undefined; expected v1');
  });

  it('rejects an asset with a corrupt page', async () => {
    corruptLastPage(assetFile);
    await expect(openCatalogVersion('v1')).rejects.toThrow('quick_check failed');
  });

  it('completes at the next launch after an interrupted copy', async () => {
    interruptNextCopy();
    await expect(openCatalogVersion('v1')).rejects.toThrow('ENOSPC');

    expect(await openCatalogVersion('v1')).toBe('v1');
    expect(installedFile.parentDirectory.list().map(({ name }) => name)).toEqual(['catalog.db']);
  });
});

describe('an installed catalog', () => {
  beforeEach(() => openCatalogVersion('v1'));

  it('is not copied again while the asset is unchanged', async () => {
    const copySpy = jest.spyOn(File.prototype, 'copy');
    expect(await openCatalogVersion('v1')).toBe('v1');
    expect(copySpy).not.toHaveBeenCalled();
  });

  it('is replaced by a changed asset', async () => {
    await writeCatalogAsset('v2');
    expect(await openCatalogVersion('v2')).toBe('v2');
  });

  it('is closed before its replacement is copied', async () => {
    await writeCatalogAsset('v2');
    interruptNextCopy();
    await expect(openCatalogVersion('v2')).rejects.toThrow('ENOSPC');
    expect(openDatabaseUris).not.toContain(installedFile.uri);
  });

  it('stays intact when the copy of its replacement is interrupted', async () => {
    const expectedContent = installedFile.base64Sync();
    await writeCatalogAsset('v2');
    interruptNextCopy();
    await expect(openCatalogVersion('v2')).rejects.toThrow('ENOSPC');
    expect(installedFile.base64Sync()).toBe(expectedContent);
  });

  it('is installed again after the system purges the cache', async () => {
    installedFile.parentDirectory.delete();
    expect(await openCatalogVersion('v1')).toBe('v1');
  });

  it('rejects when it is not a database, and recovers through reinstall', async () => {
    installedFile.write(CORRUPT_CONTENT);
    const installer = createCatalogInstaller(ASSET_ID, 'v1');
    await expect(installer.open()).rejects.toThrow('not a database');

    expect((await installer.reinstall()).getDetails().version).toBe('v1');
    expect(await installer.checkIntegrity()).toBe(true);
  });

  it('fails the integrity check when a page is corrupt', async () => {
    corruptLastPage(installedFile);
    expect(await createCatalogInstaller(ASSET_ID, 'v1').checkIntegrity()).toBe(false);
  });

  it('is checked in the background on a connection of its own', async () => {
    const installer = createCatalogInstaller(ASSET_ID, 'v1');
    await installer.open();
    // The first connection has already read the file, so only a second one can see this.
    corruptLastPage(installedFile);
    expect(await installer.checkIntegrityInBackground()).toBe(false);
  });

  it('counts as an earlier install', async () => {
    expect(await createCatalogInstaller(ASSET_ID, 'v2').isInstalled()).toBe(true);
  });

  it('is reinstalled without a change to the user database', async () => {
    const { store } = await openUserStore({ isLossAccepted: false, hasEarlierInstall });
    await store.apply([{ type: 'put', kind: 'favourites', record: FAVOURITE }]);
    const expectedContent = getDatabaseFile('user.db').base64Sync();

    await createCatalogInstaller(ASSET_ID, 'v1').reinstall();

    expect(getDatabaseFile('user.db').base64Sync()).toBe(expectedContent);
  });
});

describe('a corrupt user database', () => {
  const userFile = getDatabaseFile('user.db');

  beforeEach(() => {
    userFile.create({ intermediates: true });
    userFile.write(CORRUPT_CONTENT);
  });

  it('is rejected with every connection closed', async () => {
    await expect(openUserStore({ isLossAccepted: false, hasEarlierInstall })).rejects.toMatchObject(
      { fault: 'corrupt' }
    );
    expect([...openDatabaseUris]).toEqual([]);
  });

  it('is unchanged by writes to the fallback', async () => {
    const { store } = await openUserStore({ isLossAccepted: true, hasEarlierInstall });
    await store.apply([{ type: 'put', kind: 'favourites', record: FAVOURITE }]);
    expect(userFile.textSync()).toBe(CORRUPT_CONTENT);
  });
});
