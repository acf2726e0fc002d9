import { assertIntegrity, type RunCheckStep } from './integrityCheck';

const ROWS_PER_STEP = 200;

/** Reads the pages of `table` in steps of a few milliseconds. A corrupt page rejects. */
async function scanTable(runStep: RunCheckStep, table: string): Promise<void> {
  const sql = `
    SELECT max(id) AS lastId
    FROM (SELECT rowid AS id FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_STEP})`;
  const scanAfter = (id: number): Promise<{ lastId: number | null }[]> =>
    runStep((database) => database.getAllAsync(sql, id));

  let lastId: number | null = -1;
  while (lastId !== null) [{ lastId }] = await scanAfter(lastId);
}

async function waitForHiddenPage(): Promise<void> {
  while (!document.hidden) {
    await new Promise((resolve) =>
      document.addEventListener('visibilitychange', resolve, { once: true })
    );
  }
}

/**
 * In a browser all connections share one worker, which `quick_check` blocks. So a scan that other
 * queries can overtake comes first, and `quick_check` waits until the user has left.
 */
export async function runBackgroundCheck(runStep: RunCheckStep): Promise<void> {
  const tables = await runStep((database) =>
    database.getAllAsync<{ name: string }>(
      "SELECT name FROM pragma_table_list WHERE schema = 'main' AND type = 'table' AND NOT wr"
    )
  );
  for (const { name } of tables) await scanTable(runStep, name);
  await waitForHiddenPage();
  await runStep(assertIntegrity);
}
