import initSqlJs from 'sql.js';

/** Opens a database with the part of expo-sqlite's async API that the app uses, backed by sql.js. */
export async function openSqlJsDatabase(bytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const database = new Database(bytes && new Uint8Array(bytes));

  async function getAllAsync(sql: string, ...params: unknown[]) {
    const hasNamedParams = params.length === 1 && typeof params[0] === 'object';
    const statement = database.prepare(sql, hasNamedParams ? params[0] : params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    getAllAsync,
    runAsync: getAllAsync,
    getFirstAsync: async (sql: string, ...params: unknown[]) =>
      (await getAllAsync(sql, ...params))[0] ?? null,
    execAsync: async (sql: string) => void database.exec(sql),
    closeAsync: async () => database.close(),
    serializeAsync: async () => database.export(),
    async withTransactionAsync(runTask: () => Promise<void>) {
      try {
        await this.execAsync('BEGIN');
        await runTask();
        await this.execAsync('COMMIT');
      } catch (error) {
        await this.execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}
