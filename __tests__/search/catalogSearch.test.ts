import fc from 'fast-check';

import type { FoodRepository } from '@/lib/catalog/foodRepository';
import type { Food } from '@/lib/nutrition/food';
import { createNutrientSearch } from '@/lib/search/nutrientSearch';
import { readGenericFoods } from '@/scripts/catalog/taxonomy/readMapping';

import { describeKoreanTable, openBuiltCatalog } from '../support/builtCatalog';

let catalog: FoodRepository;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
});

async function findGenericIds(query: string): Promise<string[]> {
  return (await catalog.search(query, [])).matches.map(({ food }) => food.genericId);
}

/** Returns the queries whose matches lack the generic food. */
async function listMisses(
  cases: readonly (readonly [query: string, genericId: string])[]
): Promise<string[]> {
  const misses = [];
  for (const [query, genericId] of cases) {
    if (!(await findGenericIds(query)).includes(genericId)) misses.push(query);
  }
  return misses;
}

function sampleFoods(): Food[] {
  const foods = catalog.listFoods();
  return fc
    .sample(fc.noBias(fc.nat(foods.length - 1)), { numRuns: 300, seed: 1 })
    .map((index) => foods[index]);
}

it('ranks each generic food first for its title', async () => {
  const misses = [];
  for (const [title, genericId] of new Map(
    catalog.listFoods().map((food) => [food.title, food.genericId])
  )) {
    if ((await findGenericIds(title))[0] !== genericId) misses.push(title);
  }
  expect(misses).toEqual([]);
});

it('finds a generic food by each of its other names', async () => {
  const genericFoods = readGenericFoods();
  const cases = sampleFoods()
    .flatMap((food) => genericFoods.get(food.genericId) ?? [])
    .flatMap(({ id, otherNames, koreanNames }) =>
      [...otherNames, ...koreanNames].map((name) => [name, id] as const)
    );

  expect(await listMisses(cases)).toEqual([]);
});

it.each(['name', 'id', 'sourceCode'] as const)('finds a food by its %s', async (field) => {
  expect(await listMisses(sampleFoods().map((food) => [food[field], food.genericId]))).toEqual([]);
});

it.each([
  ['oat milk', 'oat-milk'],
  ['latte', 'latte'],
  ['paella', 'paella'],
  ['samosa', 'samosas'],
  ['matcha', 'matcha'],
  ['skyr', 'skyr'],
])('finds "%s" itself, or nothing in an edition that lacks it', async (query, genericId) => {
  const food = catalog.listFoods().find((candidate) => candidate.genericId === genericId);

  expect((await findGenericIds(query))[0]).toBe(food?.genericId);
});

it.each([
  ['SQL wildcards and quotes', `%_'"; --`],
  ['unbalanced brackets', '([{\\'],
  ['emoji and an unpaired surrogate', '🥦\ud83e'],
  ['names of object properties', '__proto__ constructor'],
  ['one word of 10,000 letters', 'a'.repeat(10_000)],
  ['10,000 digits', '1'.repeat(10_000)],
  ['10,000 characters of prose', 'Whisk eggs & fold in flour.'.repeat(400).slice(0, 10_000)],
])('finds nothing for %s', async (_, query) => {
  expect((await catalog.search(query, [])).matches).toEqual([]);
});

describe('a request for a ranking', () => {
  async function findRequest(query: string) {
    return createNutrientSearch(catalog.nutrients())(query, await catalog.search(query, []));
  }

  it.each([
    ['foods high in iron', 'iron', false],
    ['low sodium', 'sodium', true],
    ['칼슘이 많은 음식', 'calcium', false],
  ])('is read from "%s"', async (query, id, isLowestFirst) => {
    expect(await findRequest(query)).toMatchObject({ nutrient: { id }, isLowestFirst });
  });

  it.each(['flat iron steak', 'low fat milk', 'vitamin', 'ca', 'lettuce'])(
    'is not read from "%s"',
    async (query) => {
      expect(await findRequest(query)).toBeNull();
    }
  );
});

describeKoreanTable('the preferred table', () => {
  it.each([
    ['rice', 'US', 'usda'],
    ['rice', 'KR', 'rda'],
    ['쌀밥', 'US', 'rda'],
  ] as const)('for "%s" in %s is %s', async (query, country, tableId) => {
    const { matches } = await catalog.search(query, [], { country });

    expect(matches[0].food.tableId).toBe(tableId);
  });
});
