import fc from 'fast-check';

import { createSqliteUserStore } from '@/lib/user/database/sqliteUserStore';
import { diffRecords } from '@/lib/user/diffRecords';
import type { UserData } from '@/lib/user/userData';
import type { UserStore } from '@/lib/user/userStore';

import { anyFormula, anyOwnFood, anyUserData } from './arbitraries';
import {
  INTERRUPTION_KINDS,
  openInterruptibleDatabase,
  type Interruption,
} from './interruptibleDatabase';
import {
  createFixtureBytes,
  createFormula,
  openSqliteStore,
  restoreData,
  saveFormula,
} from './userRecords';

type Operation = (store: UserStore) => Promise<void>;

/** Opens the file `initialBytes`, runs `operation`, and returns what the next launch loads. */
async function runLaunch(
  initialBytes: Uint8Array | undefined,
  operation: Operation,
  interruption?: Interruption
) {
  const database = await openInterruptibleDatabase(initialBytes, interruption);
  const [outcome] = await Promise.allSettled([createSqliteUserStore(database).then(operation)]);
  const bytes = await database.serializeAsync();
  return {
    bytes,
    data: await (await openSqliteStore(bytes)).load(),
    isConfirmed: outcome.status === 'fulfilled',
    statementCount: database.getStatementCount(),
  };
}

function storeData(data: UserData) {
  return runLaunch(undefined, (store) => restoreData(store, data));
}

const anySave = anyFormula.map(
  (formula): Operation =>
    (store) =>
      saveFormula(store, formula)
);
const anyFoodImport = fc.array(anyOwnFood, { minLength: 1 }).map(
  (foods): Operation =>
    (store) =>
      store.apply(diffRecords('ownFoods', [], foods))
);
const anyRestore = anyUserData.map(
  (data): Operation =>
    (store) =>
      restoreData(store, data)
);

test.each([
  ['save', anySave],
  ['food import', anyFoodImport],
  ['restore', anyRestore],
])('200 interrupted runs of a %s each store all of it or none', async (_name, anyOperation) => {
  const scenario = fc.record({
    existingData: anyUserData,
    operation: anyOperation,
    kind: fc.constantFrom(...INTERRUPTION_KINDS),
    offset: fc.nat(),
  });
  const property = fc.asyncProperty(scenario, async ({ existingData, operation, kind, offset }) => {
    const { bytes, data: initialData } = await storeData(existingData);
    const completed = await runLaunch(bytes, operation);
    const statementIndex = offset % completed.statementCount;
    const isCommitted = kind === 'exitAfter' && statementIndex === completed.statementCount - 1;

    const interrupted = await runLaunch(bytes, operation, { kind, statementIndex });

    expect(completed.isConfirmed).toBe(true);
    expect(interrupted.isConfirmed).toBe(false);
    expect(interrupted.data).toEqual(isCommitted ? completed.data : initialData);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test.each(INTERRUPTION_KINDS)(
  'the launch after %s at any step of the first migration can save',
  async (kind) => {
    const formula = createFormula(1);
    const doNothing: Operation = async () => {};
    const { statementCount } = await runLaunch(undefined, doNothing);
    expect(statementCount).toBeGreaterThan(5);

    for (let statementIndex = 0; statementIndex < statementCount; statementIndex++) {
      const { bytes } = await runLaunch(undefined, doNothing, { kind, statementIndex });
      const { data } = await runLaunch(bytes, (store) => saveFormula(store, formula));
      expect(data.formulas).toEqual([formula]);
    }
  }
);

test.each(INTERRUPTION_KINDS)(
  '%s at any step of the migration from version 1 loses no data',
  async (kind) => {
    const bytes = await createFixtureBytes();
    const completed = await runLaunch(bytes, async () => {});
    expect(completed.statementCount).toBeGreaterThan(5);

    for (let statementIndex = 0; statementIndex < completed.statementCount; statementIndex++) {
      const interrupted = await runLaunch(bytes, async () => {}, { kind, statementIndex });
      expect(interrupted.data).toEqual(completed.data);
    }
  }
);

test.each(['statementError', 'diskFull'] as const)(
  '%s at any step of concurrent saves loses no confirmed save',
  async (kind) => {
    const formulas = [createFormula(3), createFormula(2), createFormula(1)];
    const saveFormulas = (store: UserStore) =>
      Promise.allSettled(formulas.map((formula) => saveFormula(store, formula)));
    const { bytes } = await runLaunch(undefined, async () => {});
    const { statementCount } = await runLaunch(bytes, async (store) => {
      await saveFormulas(store);
    });
    expect(statementCount).toBeGreaterThanOrEqual(formulas.length);

    for (let statementIndex = 0; statementIndex < statementCount; statementIndex++) {
      const database = await openInterruptibleDatabase(bytes, { kind, statementIndex });
      const outcomes = await saveFormulas(await createSqliteUserStore(database));
      const confirmedFormulas = formulas.filter(
        (_, index) => outcomes[index].status === 'fulfilled'
      );
      const reopenedStore = await openSqliteStore(await database.serializeAsync());
      expect(confirmedFormulas).toHaveLength(2);
      expect((await reopenedStore.load()).formulas).toEqual(confirmedFormulas);
    }
  }
);
