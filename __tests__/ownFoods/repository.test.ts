import { extendRepository } from '@/lib/catalog/extendRepository';
import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { createSlug } from '@/lib/export/createBaseName';
import { INGREDIENTS } from '@/lib/nutrition/foodLabels';
import { createOwnFoodLayer } from '@/lib/nutrition/own/createOwnFoodLayer';
import type { OwnFood } from '@/lib/nutrition/own/ownFood';
import { formatQuantity } from '@/lib/nutrition/quantity';
import { INITIAL_VIEW } from '@/lib/nutrition/ranking/rankingView';

import { createOwnFood } from './createOwnFood';
import { openBuiltCatalog } from '../support/builtCatalog';
import { listNames, listRows, loadFormulaRanking, loadRanking } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';

const smallCatalog = createTestCatalog(
  ['Apple', { protein: 1, sodium: 1 }],
  ['Cheese', { protein: 25, sodium: 600 }],
  ['Tuna', { protein: 25, sodium: 300 }]
);
let builtCatalog: FoodRepository;

beforeAll(async () => {
  builtCatalog = await openBuiltCatalog();
});

function addFoods(base: FoodRepository, ...foods: OwnFood[]) {
  return extendRepository(base, createOwnFoodLayer(foods, base.nutrients()));
}

async function searchNames(repository: FoodRepository, query: string) {
  return (await repository.search(query, [])).matches.map(({ food }) => food.name);
}

test('an own food leads the default ranking', async () => {
  const repository = addFoods(builtCatalog, createOwnFood('Isolate', { protein: 95 }));
  expect(listNames(await loadRanking(repository, INITIAL_VIEW))[0]).toBe('Isolate');
});

test('tied foods are in name order, whatever their indexes', async () => {
  const foods = ['Whey', 'skyr', 'Bar'].map((name) => createOwnFood(name, { protein: 25 }));
  const result = await loadRanking(addFoods(smallCatalog, ...foods));
  expect(listNames(result)).toEqual(['Bar', 'Cheese', 'skyr', 'Tuna', 'Whey', 'Apple']);
});

test('a formula scores an own food', async () => {
  const repository = addFoods(smallCatalog, createOwnFood('Whey', { protein: 80, salt: 0.1 }));
  const result = await loadFormulaRanking(repository, { protein: 1, sodium: -1 });
  expect(listNames(result)[0]).toBe('Whey');
});

test('a dry-matter value from estimated water is marked as an estimate', async () => {
  const food = createOwnFood(
    'Skyr',
    { protein: 10, fat: 2, carbohydrate: 8 },
    { isWaterEstimated: true }
  );
  const result = await loadRanking(addFoods(smallCatalog, food), { basis: 'dry' });
  expect(formatQuantity(listRows(result)[0].quantity)).toBe('≈50%');
});

test('word filters apply to own foods', async () => {
  const foods = ['Tuna wrap', 'Whey'].map((name) => createOwnFood(name, { protein: 9 }));
  const result = await loadRanking(addFoods(smallCatalog, ...foods), { requiredWords: 'tuna' });
  expect(listNames(result)).toEqual(['Tuna', 'Tuna wrap']);
});

test('every column agrees with the profile', async () => {
  const food = createOwnFood('Bran', { 'net-carbs': 7, fiber: 17, salt: 3, sugars: 'trace' });
  const repository = addFoods(builtCatalog, food);
  const profile = (await repository.get(`own-${food.id}`))!;
  for (const { id } of repository.nutrients()) {
    const { amounts } = await repository.loadColumn(id);
    expect([id, amounts[profile.index]]).toEqual([id, profile.values.get(id)?.amount ?? NaN]);
  }
});

test('an own food may contain whatever the user has not stated', async () => {
  const food = createOwnFood('Bar');
  const profile = await addFoods(smallCatalog, food).get(`own-${food.id}`);
  expect(profile).toMatchObject({ contains: [], mayContain: INGREDIENTS, isPlant: false });
});

test('search lists own foods among those of the tables', async () => {
  const repository = addFoods(smallCatalog, createOwnFood('Tuna wrap'));
  expect(await searchNames(repository, 'tuna')).toEqual(['Tuna', 'Tuna wrap']);
});

test.each([
  ['明治ブルガリアヨーグルト', 'ヨーグルト'],
  ['Творог 5%', 'творог'],
  ['पनीर टिक्का', 'पनीर'],
  ['내 단백질바', '단백질'],
  ['老干妈豆豉', '豆豉'],
  ['لبنة بلدية', 'لبنة'],
  ['Siggi’s vanilla yogurt', 'siggis yoghurt'],
  ['Optimum whey', 'optimun whey'],
  ['100% Whey Gold', '100% whey'],
  ['Quest bar, cookies (60 g)', 'Quest bar, cookies (60 g)'],
])('%s is found by %s', async (name, query) => {
  expect(await searchNames(addFoods(builtCatalog, createOwnFood(name)), query)).toContain(name);
});

test.each(['ヨーグルト', 'йогурт', 'पनीर', 'ข้าวผัด'])('%s survives in a file name', (name) => {
  expect(createSlug(name)).toBe(name);
});
