import { getAmount } from '@/lib/nutrition/food';
import { addUserFoods } from '@/lib/state/userCatalog';
import { applyChanges } from '@/lib/user/applyChanges';
import { formatBackup } from '@/lib/user/backup/formatBackup';
import { parseBackup } from '@/lib/user/backup/parseBackup';
import { createSqliteUserStore } from '@/lib/user/database/sqliteUserStore';
import {
  describeDependentRecipes,
  listSnapshotChanges,
  selectRecipeData,
} from '@/lib/user/recipeDependencies';
import type { UserData } from '@/lib/user/userData';
import type { UserChange } from '@/lib/user/userStore';

import { createRecipe, getFoodId } from './recipeFixtures';
import { createOwnFood } from '../ownFoods/createOwnFood';
import { createTestCatalog } from '../support/testCatalog';
import { createTestProfile } from '../support/testPerson';
import {
  INTERRUPTION_KINDS,
  openInterruptibleDatabase,
  type Interruption,
} from '../user/interruptibleDatabase';
import {
  createFixtureBytes,
  createUserData,
  openSqliteStore,
  restoreData,
} from '../user/userRecords';

const catalog = createTestCatalog(['Milk', { protein: 4, calcium: 120 }]);
const whey = createOwnFood('Whey', { protein: 80 }, { contains: ['soy'] });
const shake = createRecipe('Shake', { [getFoodId(whey)]: 50, 'test-milk': 150 });
const breakfast = createRecipe('Breakfast', { [getFoodId(shake)]: 200 });
const DATA = createUserData({ ownFoods: [whey], recipes: [breakfast, shake] });

async function loadFood(data: UserData, record: { id: string }) {
  return (await addUserFoods(catalog, data).get(getFoodId(record)))!;
}

async function listDeletionChanges(
  kind: 'ownFoods' | 'recipes',
  record: { id: string }
): Promise<UserChange[]> {
  return [
    { type: 'delete', kind, key: record.id },
    ...listSnapshotChanges(DATA.recipes, await loadFood(DATA, record)),
  ];
}

async function restoreInTurn(...files: UserData[]): Promise<UserData> {
  const store = await openSqliteStore();
  for (const file of files)
    await restoreData(store, await parseBackup(formatBackup(file, new Date())));
  return store.load();
}

describe('deleting an ingredient', () => {
  test('names the recipes that use it', () => {
    expect(describeDependentRecipes(DATA.recipes, getFoodId(whey))).toMatch(
      /^The recipe “Shake” uses it/
    );
  });

  test.each([
    ['ownFoods', whey],
    ['recipes', shake],
  ] as const)('of the kind %s changes no value or label of a recipe', async (kind, record) => {
    const data = await restoreInTurn(applyChanges(DATA, await listDeletionChanges(kind, record)));
    const { values, contains, mayContain } = await loadFood(DATA, breakfast);
    expect(await loadFood(data, breakfast)).toMatchObject({ values, contains, mayContain });
  });

  test('and restoring it makes the recipe follow it again', async () => {
    const data = applyChanges(DATA, [
      ...(await listDeletionChanges('ownFoods', whey)),
      { type: 'put', kind: 'ownFoods', record: { ...whey, amounts: { protein: 4 } } },
    ]);
    expect(getAmount(await loadFood(data, shake), 'protein')).toBe(4);
  });
});

describe('a shared recipe', () => {
  test('holds the recipes and own foods that it needs, and nothing else', () => {
    const data = createUserData({
      ownFoods: [createOwnFood('Skyr'), whey],
      recipes: [createRecipe('Milk', { 'test-milk': 1 }), breakfast, shake],
      profiles: [createTestProfile()],
    });
    expect(selectRecipeData(data, [breakfast])).toEqual(
      createUserData({ ownFoods: [whey], recipes: [shake, breakfast] })
    );
  });

  test('arrives whole on another device', async () => {
    expect(await restoreInTurn(selectRecipeData(DATA, [breakfast]))).toEqual(DATA);
  });

  describe.each([
    ['own food', createUserData({ ownFoods: [{ ...whey, amounts: { protein: 10 } }] })],
    [
      'nested recipe',
      createUserData({ ownFoods: [whey], recipes: [{ ...shake, cookedGrams: 900 }] }),
    ],
  ])('on a device with another version of its %s', (_name, deviceData) => {
    test('keeps its values', async () => {
      expect(
        getAmount(await loadFood(await restoreInTurn(deviceData, DATA), breakfast), 'protein')
      ).toBe(23);
    });

    test('is not duplicated by a second import', async () => {
      expect(await restoreInTurn(deviceData, DATA, DATA)).toEqual(
        await restoreInTurn(deviceData, DATA)
      );
    });
  });
});

test('a backup with a negative weight is refused, and the recipe is named', async () => {
  const text = formatBackup(DATA, new Date()).replace('"grams":200', '"grams":-200');
  await expect(parseBackup(text)).rejects.toMatchObject({
    fault: { noun: 'recipe', name: 'Breakfast' },
  });
});

test('a migrated version 1 database stores recipes', async () => {
  const store = await openSqliteStore(await createFixtureBytes());
  await restoreData(store, DATA);
  expect((await store.load()).recipes).toEqual(DATA.recipes);
});

describe.each<[string, () => Promise<UserChange[]>]>([
  [
    'saving a recipe',
    async () => [{ type: 'put', kind: 'recipes', record: { ...shake, servingCount: 2 } }],
  ],
  ['deleting an ingredient', () => listDeletionChanges('ownFoods', whey)],
])('%s', (_name, listChanges) => {
  async function applyToFile(
    bytes: Uint8Array,
    changes: UserChange[],
    interruption?: Interruption
  ) {
    const database = await openInterruptibleDatabase(bytes, interruption);
    await Promise.allSettled([
      createSqliteUserStore(database).then((store) => store.apply(changes)),
    ]);
    const data = await (await openSqliteStore(await database.serializeAsync())).load();
    return { data, statementCount: database.getStatementCount() };
  }

  test.each(INTERRUPTION_KINDS)('stores all or nothing after %s at any statement', async (kind) => {
    const database = await openInterruptibleDatabase(undefined);
    await restoreData(await createSqliteUserStore(database), DATA);
    const bytes = await database.serializeAsync();
    const changes = await listChanges();
    const completed = await applyToFile(bytes, changes);

    for (let statementIndex = 0; statementIndex < completed.statementCount; statementIndex++) {
      const { data } = await applyToFile(bytes, changes, { kind, statementIndex });
      expect([DATA, completed.data]).toContainEqual(data);
    }
  });
});
