import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  listDatabaseFiles,
  openConnection,
  salvageFiles,
  type DatabaseFile,
} from './database/databaseFiles';
import { mergeFallback } from './database/mergeFallback';
import { readRecords, type RecordRow } from './database/recordRows';
import { createSqliteUserStore } from './database/sqliteUserStore';
import { diffUserData } from './diffRecords';
import { repairUserData } from './userData';
import {
  UserDatabaseError,
  type OpenedUserStore,
  type OpenOptions,
  type OpenUserStore,
} from './userStore';

/** Names the file in use. A truncated database cannot itself show that it ever held data. */
const LAST_FILE_KEY = 'pith.userDatabase';

/** Returns the fault of the last unusable file. */
function findFault(files: readonly DatabaseFile[]): OpenedUserStore['bypassedFault'] {
  const conditions = files.map((file) => file.condition).reverse();
  return conditions.find((condition) => condition === 'corrupt' || condition === 'newer') ?? null;
}

/** Opens `files[index]`, with the files before it as the ones that it stands in for. */
async function openFile(
  files: readonly DatabaseFile[],
  index: number,
  initialRows?: readonly RecordRow[]
): Promise<OpenedUserStore> {
  const { name, connection } = files[index];
  const database = connection ?? (await openConnection(name));
  try {
    const store = await createSqliteUserStore(database, initialRows);
    const { data, invalidRecords } = await readRecords(database);
    const initialData = repairUserData(data);
    const repairs = diffUserData(data, initialData);
    if (repairs.length > 0) await store.apply(repairs);
    // The store works without this key, and the next launch writes it again.
    AsyncStorage.setItem(LAST_FILE_KEY, name).catch(() => {});
    const bypassedFault = findFault(files.slice(0, index));
    return { store, initialData, invalidRecords, bypassedFault, salvage: null };
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

async function isLastFileEmpty(
  files: readonly DatabaseFile[],
  { hasEarlierInstall }: OpenOptions
): Promise<boolean> {
  const lastName = await AsyncStorage.getItem(LAST_FILE_KEY).catch(() => null);
  // Version 1.0 did not write the key.
  if (lastName === null) return files[0].condition === 'empty' && hasEarlierInstall();
  return files.every((file) => file.name !== lastName || file.condition === 'empty');
}

/** Creates a database in the first empty file, from what can be read of the corrupt ones. */
async function createFile(
  files: readonly DatabaseFile[],
  options: OpenOptions
): Promise<OpenedUserStore> {
  const isMissing = await isLastFileEmpty(files, options);
  const fault = isMissing ? 'missing' : findFault(files);
  const salvage = await salvageFiles(files.filter((file) => file.condition === 'corrupt'));
  const isLossless = fault === 'corrupt' && salvage?.isComplete;
  if (fault && !isLossless && !options.isLossAccepted) throw new UserDatabaseError(fault);

  const index = files.findIndex((file) => file.condition === 'empty');
  const opened = await openFile(files, index, salvage?.rows);
  return { ...opened, salvage: salvage && (isLossless ? 'complete' : 'partial') };
}

/** Opens the first intact file, and moves the work of any intact fallback after it back into it. */
export const openUserStore: OpenUserStore = async (options) => {
  const files = await listDatabaseFiles();
  const [file, ...fallbacks] = files.filter(({ condition }) => condition === 'intact');
  if (!file) return createFile(files, options);

  const opened = await openFile(files, files.indexOf(file));
  if (fallbacks.length === 0) return opened;
  for (const { name } of fallbacks) {
    // The store is usable without the merge, and the next launch repeats it.
    await mergeFallback(opened.store, name).catch(() => {});
  }
  return { ...opened, initialData: await opened.store.load() };
};
