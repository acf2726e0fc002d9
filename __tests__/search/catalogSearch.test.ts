import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { BRITISH_AND_AUSTRALIAN_ALIASES } from '@/scripts/catalog/search/aliases/britishAndAustralian';
import { EVERYDAY_ALIASES } from '@/scripts/catalog/search/aliases/everyday';
import { INDIAN_ALIASES } from '@/scripts/catalog/search/aliases/indian';

import { describeKoreanTable, openBuiltCatalog } from '../support/builtCatalog';

let catalog: FoodRepository;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
});

/** Returns the fraction of a query set that has a right food in its first `resultCount` results. */
async function measureAccuracy(fileName: string, resultCount: number): Promise<number> {
  const content = readFileSync(path.join(__dirname, 'queries', fileName), 'utf8');
  const rows = content.trim().split('\n').slice(1);
  let hitCount = 0;
  for (const row of rows) {
    const [, query, pattern] = row.split('\t');
    const { foods } = await catalog.search(query, []);
    if (foods.slice(0, resultCount).some((food) => new RegExp(pattern, 'i').test(food.name))) {
      hitCount += 1;
    }
  }
  return hitCount / rows.length;
}

describe.each(['reference.tsv', 'tuning.tsv', 'everyday.tsv', 'heldOut.tsv'])(
  'the query set %s',
  (fileName) => {
    it('has a right food first for 90% of queries', async () => {
      expect(await measureAccuracy(fileName, 1)).toBeGreaterThanOrEqual(0.9);
    });

    it('has a right food in the first five for 98% of queries', async () => {
      expect(await measureAccuracy(fileName, 5)).toBeGreaterThanOrEqual(0.98);
    });
  }
);

it('finds a food by any substring of its name or of an alias', async () => {
  const foods = catalog.listFoods();
  const property = fc.asyncProperty(
    fc.nat(foods.length - 1),
    fc.nat(),
    fc.nat(),
    fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 140 })),
    async (foodIndex, textIndex, offset, length) => {
      const food = (await catalog.get(foods[foodIndex].id))!;
      const texts = [food.name, food.title, food.localName ?? food.name, ...food.aliasList];
      const text = texts[textIndex % texts.length];
      const query = text.slice(offset % text.length).slice(0, length);
      fc.pre(/[a-z0-9가-힣]/i.test(query));

      const result = await catalog.search(query, []);

      return result.foods.some(({ id }) => id === food.id);
    }
  );

  await fc.assert(property, { numRuns: 300 });
});

it('matches every row of the alias tables without a correction', async () => {
  const aliases = [EVERYDAY_ALIASES, BRITISH_AND_AUSTRALIAN_ALIASES, INDIAN_ALIASES].flatMap(
    (table) => Object.values(table).flat()
  );

  const results = await Promise.all(aliases.map((alias) => catalog.search(alias, [])));

  const unmatchedAliases = aliases.filter(
    (_, index) => results[index].foods.length === 0 || results[index].correctedQuery !== null
  );
  expect(unmatchedAliases).toEqual([]);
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
  expect((await catalog.search(query, [])).foods).toEqual([]);
});

describeKoreanTable('Korean names', () => {
  it.each([
    ['kimchi', /김치/],
    ['김치', /김치/],
    ['배추김치', /배추 ?김치/],
    ['gwiri', /^귀리/],
    ['사과', /^사과, .*생것/],
  ])('ranks first for "%s" a food that matches %s', async (query, expectedName) => {
    const { foods } = await catalog.search(query, [], ['rda']);

    expect(foods[0].localName ?? foods[0].name).toMatch(expectedName);
  });
});
