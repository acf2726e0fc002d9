import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { inspectDatabase, type DatabaseCondition } from './inspectDatabase';
import { salvageRows, type Salvage } from './salvageRows';

export interface DatabaseFile {
  name: string;
  condition: DatabaseCondition;
}

/** A file that is unusable is left as it is, and the next name in this sequence takes over. */
function getFileName(index: number): string {
  return ['user.db', 'user-fallback.db'][index] ?? `user-fallback-${index}.db`;
}

export async function queryFile<T>(
  name: string,
  runQuery: (database: SQLiteDatabase) => Promise<T>
): Promise<T> {
  const database = await openDatabaseAsync(name);
  try {
    return await runQuery(database);
  } finally {
    await database.closeAsync();
  }
}

/** Lists the primary file and its fallbacks. The list ends with the first empty fallback. */
export async function listDatabaseFiles(): Promise<DatabaseFile[]> {
  const files: DatabaseFile[] = [];
  for (let index = 0; ; index++) {
    const name = getFileName(index);
    const condition = await queryFile(name, inspectDatabase);
    files.push({ name, condition });
    if (index > 0 && condition === 'empty') return files;
  }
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
