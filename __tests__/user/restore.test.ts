import fc from 'fast-check';

import { applyChanges } from '@/lib/user/applyChanges';
import { planRestore } from '@/lib/user/planRestore';
import { summarizeRestore } from '@/lib/user/summarizeRestore';
import { EMPTY_USER_DATA, getSetting, type UserData } from '@/lib/user/userData';

import { anyUserData } from './arbitraries';
import {
  createFormula,
  createTimestamp,
  createUserData,
  openSqliteStore,
  restoreData,
} from './userRecords';

function mergeData(current: UserData, incoming: UserData): UserData {
  return applyChanges(current, planRestore(current, incoming));
}

test.each([
  ['older', 4, 'Local'],
  ['equally old', 5, 'Local'],
  ['newer', 6, 'Backup'],
])('a formula that is %s in the backup (minute %d) ends as "%s"', (_age, minute, expectedName) => {
  const local = createFormula(1, { name: 'Local', updatedAt: createTimestamp(5) });
  const incoming = createFormula(1, { name: 'Backup', updatedAt: createTimestamp(minute) });
  const { formulas } = mergeData(
    createUserData({ formulas: [local] }),
    createUserData({ formulas: [incoming] })
  );
  expect(formulas.map(({ name }) => name)).toEqual([expectedName]);
});

test('the newer setting is kept, whichever side has it', () => {
  const older = createUserData({
    settings: [{ key: 'defaultBasis', value: 'kcal', updatedAt: createTimestamp(1) }],
  });
  const newer = createUserData({
    settings: [{ key: 'defaultBasis', value: 'dry', updatedAt: createTimestamp(2) }],
  });
  expect(getSetting(mergeData(older, newer), 'defaultBasis')).toBe('dry');
  expect(getSetting(mergeData(newer, older), 'defaultBasis')).toBe('dry');
});

test('a formula that a backup lists twice is restored once, in its newer form', () => {
  const formula = createFormula(1, { updatedAt: createTimestamp(9) });
  const incoming = createUserData({ formulas: [formula, createFormula(1)] });
  expect(planRestore(EMPTY_USER_DATA, incoming)).toEqual([{ type: 'putFormula', formula }]);
});

test('a restore deletes no formula, saved ranking or favourite', () => {
  const property = fc.property(anyUserData, anyUserData, (current, incoming) => {
    const expectedFormulas = current.formulas.map(({ id }) => expect.objectContaining({ id }));
    expect(mergeData(current, incoming)).toMatchObject({
      formulas: expect.arrayContaining(expectedFormulas),
      savedRankings: expect.arrayContaining(current.savedRankings),
      favourites: expect.arrayContaining(current.favourites),
    });
  });
  fc.assert(property, { seed: 1 });
});

test('restoring twice adds nothing', async () => {
  const property = fc.asyncProperty(anyUserData, anyUserData, async (current, incoming) => {
    const store = await openSqliteStore();
    await restoreData(store, current);
    await restoreData(store, incoming);
    expect(planRestore(await store.load(), incoming)).toEqual([]);
  });
  await fc.assert(property, { seed: 2 });
});

test('the summary counts and names only what will change', () => {
  const current = createUserData({ formulas: [createFormula(1), createFormula(2)] });
  const edited = createFormula(2, { updatedAt: createTimestamp(9) });
  const incoming = createUserData({
    formulas: [createFormula(1), edited, createFormula(3), createFormula(4)],
    favourites: [{ foodId: 'usda-01123', addedAt: createTimestamp(0) }],
  });
  expect(summarizeRestore(current, planRestore(current, incoming), () => 'Egg')).toEqual([
    { title: '1 updated formula', detail: 'Formula 2 replaces your older “Formula 2”' },
    { title: '2 new formulas', detail: 'Formula 3 · Formula 4' },
    { title: '1 favourite', detail: 'Egg' },
  ]);
});
