import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { inspectDatabase, type DatabaseCondition } from './inspectDatabase';
import { salvageRows, type Salvage } from './salvageRows';

export interface DatabaseFile {
  name: string;
  condition: DatabaseCondition;
  /** An intact primary file stays open, with its pages cached. The caller owns the connection. */
  connection?: SQLiteDatabase;
}

/** A file that is unusable is left as it is, and the next name in this sequence takes over. */
function getFileName(index: number): string {
  return ['user.db', 'user-fallback.db'][index] ?? `user-fallback-${index}.db`;
}

/** Android closes a shared connection when any of its JavaScript objects is garbage collected. */
export function openConnection(name: string): Promise<SQLiteDatabase> {
  return openDatabaseAsync(name, { useNewConnection: true });
}

export async function queryFile<T>(
  name: string,
  runQuery: (database: SQLiteDatabase) => Promise<T>
): Promise<T> {
  const database = await openConnection(name);
  try {
    return await runQuery(database);
  } finally {
    await database.closeAsync();
  }
}

async function inspectPrimaryFile(): Promise<DatabaseFile> {
  const name = getFileName(0);
  const connection = await openConnection(name);
  const condition = await inspectDatabase(connection);
  if (condition === 'intact') return { name, condition, connection };
  await connection.closeAsync();
  return { name, condition };
}

/** The list ends with the first empty fallback. */
async function inspectFallbackFiles(): Promise<DatabaseFile[]> {
  const files: DatabaseFile[] = [];
  while (files.at(-1)?.condition !== 'empty') {
    const name = getFileName(files.length + 1);
    files.push({ name, condition: await queryFile(name, inspectDatabase) });
  }
  return files;
}

/** Lists the primary file and its fallbacks. */
export async function listDatabaseFiles(): Promise<DatabaseFile[]> {
  // In this order, a failure leaves no connection open.
  const fallbackFiles = await inspectFallbackFiles();
  return [await inspectPrimaryFile(), ...fallbackFiles];
}

/** Reads the last of the corrupt `files`, and the ones before it for as long as that leaves gaps. */
export async function salvageFiles(files: readonly DatabaseFile[]): Promise<Salvage | null> {
  const lastFile = files.at(-1);
  if (!lastFile) return null;
  const salvage = await queryFile(lastFile.name, salvageRows);
  if (salvage.isComplete) return salvage;
  const earlierRows = (await salvageFiles(files.slice(0, -1)))?.rows ?? [];
  return { rows: [...earlierRows, ...salvage.rows], isComplete: false };
}
