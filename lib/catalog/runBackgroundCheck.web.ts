import { assertIntegrity, type RunCheckStep } from './integrityCheck';

const ROWS_PER_STEP = 200;
const INACTIVITY_MS = 20_000;
const INPUT_EVENTS = ['pointermove', 'pointerdown', 'keydown', 'wheel'];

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

/** Resolves when the page is hidden, or has had no input for `INACTIVITY_MS`. */
async function waitForInactivity(): Promise<void> {
  const listeners = new AbortController();
  const options = { capture: true, passive: true, signal: listeners.signal };
  await new Promise((resolve) => {
    let timeout = setTimeout(resolve, INACTIVITY_MS);
    const restartTimeout = (): void => {
      clearTimeout(timeout);
      timeout = setTimeout(resolve, INACTIVITY_MS);
    };
    for (const type of INPUT_EVENTS) document.addEventListener(type, restartTimeout, options);
    document.addEventListener('visibilitychange', () => document.hidden && resolve(null), options);
  });
  listeners.abort();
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
  await waitForInactivity();
  await runStep(assertIntegrity);
}
