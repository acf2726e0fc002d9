import { openSqlJsDatabase } from '../support/sqlJsDatabase';

/**
 * - `statementError`: one statement fails, and its transaction stays open.
 * - `diskFull`: one statement fails, and SQLite rolls its transaction back.
 * - `exitBefore`, `exitAfter`: the process exits, so no later statement runs, not even ROLLBACK.
 */
export const INTERRUPTION_KINDS = [
  'statementError',
  'diskFull',
  'exitBefore',
  'exitAfter',
] as const;

export interface Interruption {
  kind: (typeof INTERRUPTION_KINDS)[number];
  /** The zero-based index of the write statement, BEGIN and COMMIT included. */
  statementIndex: number;
}

export async function openInterruptibleDatabase(bytes?: Uint8Array, interruption?: Interruption) {
  const database = await openSqlJsDatabase(bytes);
  let statementCount = 0;
  let hasExited = false;

  async function runAsync(sql: string, ...params: unknown[]) {
    if (hasExited) throw new Error('The process has exited');
    if (statementCount++ !== interruption?.statementIndex) return database.runAsync(sql, ...params);

    const { kind } = interruption;
    if (kind === 'exitAfter') await database.runAsync(sql, ...params);
    if (kind === 'diskFull' && sql !== 'BEGIN') await database.execAsync('ROLLBACK');
    hasExited = kind === 'exitBefore' || kind === 'exitAfter';
    throw new Error(`Injected interruption: ${kind}`);
  }

  return {
    ...database,
    runAsync,
    async execAsync(script: string) {
      const statements = script.split(';').filter((sql) => sql.trim() !== '');
      for (const sql of statements) await runAsync(sql);
    },
    /** Returns the committed content, which is what SQLite's journal restores after an exit. */
    async serializeAsync() {
      // ROLLBACK rejects if no transaction is open.
      await Promise.allSettled([database.execAsync('ROLLBACK')]);
      return database.serializeAsync();
    },
    getStatementCount: () => statementCount,
  };
}
