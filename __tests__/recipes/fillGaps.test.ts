import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { createRecipeHandoutContent } from '@/lib/export/handouts/recipeHandout';
import { DEFAULT_PERSON, type Person } from '@/lib/nutrition/person/person';
import { canSuggestFood } from '@/lib/nutrition/person/restrictions';
import { computeBalance, listGaps } from '@/lib/nutrition/recipes/balance';
import { describeAdditions, describeRowAmount } from '@/lib/nutrition/recipes/describeBalance';
import { createGapIngredient } from '@/lib/nutrition/recipes/fillGaps';
import { appendIngredient, type Recipe } from '@/lib/nutrition/recipes/recipe';
import { loadRecipeBalance, type RecipeBalance } from '@/lib/nutrition/recipes/recipeBalance';
import { resolveRecipe } from '@/lib/nutrition/recipes/resolveRecipe';

import { createRecipe } from './recipeFixtures';
import { openBuiltCatalog } from '../support/builtCatalog';
import { createTestCatalog, type TestFood } from '../support/testCatalog';
import { createTestPerson } from '../support/testPerson';

const HOME_TABLE_IDS = ['test', 'usda', 'fndds'];

async function loadBalance(catalog: FoodRepository, recipe: Recipe, person: Person) {
  return loadRecipeBalance(catalog, await resolveRecipe(catalog, recipe), person, HOME_TABLE_IDS);
}

describe('with targets of 9 mg of iron and 900 mg of calcium, and 900 mg of sodium at most', () => {
  const person: Person = {
    ...DEFAULT_PERSON,
    origin: 'profile',
    targets: {
      description: 'test targets',
      byNutrientId: new Map([
        ['iron', { amount: 9, isCeiling: false }],
        ['calcium', { amount: 900, isCeiling: false }],
        ['sodium', { amount: 900, isCeiling: true }],
      ]),
    },
    maximums: [{ nutrientId: 'zinc', amount: 10, kind: 'upper-level' }],
  };
  const RICE: TestFood = ['Rice', { energy: 100, iron: 3, calcium: 300, sodium: 600 }];
  const day = createRecipe('Day', { 'test-rice': 100 }, { scope: 'day' });

  /** A serving is 50 g, so it has half of each amount. */
  function createCandidate(
    name: string,
    amounts: TestFood[1] = {},
    overrides?: TestFood[2]
  ): TestFood {
    return [name, { energy: 200, iron: 6, sodium: 0, ...amounts }, overrides];
  }

  async function listSuggestedNames(foods: TestFood[], recipe = day, changes?: Partial<Person>) {
    const { suggestions } = await loadBalance(createTestCatalog(RICE, ...foods), recipe, {
      ...person,
      ...changes,
    });
    return suggestions.map(({ food }) => food.name);
  }

  test('a third of the targets leaves no gap in a meal', async () => {
    const { rows } = await loadBalance(createTestCatalog(RICE), { ...day, scope: 'meal' }, person);
    expect(listGaps(rows)).toEqual([]);
  });

  test('an estimated amount is marked on its bar', async () => {
    const catalog = createTestCatalog(RICE);
    const iron = { amount: 6, origin: 'estimated', sampleCount: null } as const;
    const food = { ...(await catalog.get('test-rice'))!, values: new Map([['iron', iron]]) };
    const [gap] = listGaps(computeBalance(food, 'day', person, catalog.nutrients()));
    expect(describeRowAmount(gap, 'kcal')).toBe('≈3 of 9 mg');
  });

  test('an unknown amount is not a gap', async () => {
    const catalog = createTestCatalog(RICE, ['Sauce', { iron: 0, sodium: 0 }]);
    const { rows } = await loadBalance(
      catalog,
      createRecipe('Day', { 'test-rice': 100, 'test-sauce': 10 }, { scope: 'day' }),
      person
    );
    expect(listGaps(rows).map(({ nutrient }) => nutrient.id)).toEqual(['iron']);
  });

  test('the food that closes more for its energy comes first', async () => {
    const foods = [
      createCandidate('Nuts', { energy: 600, iron: 10 }, { family: 'Nuts and seeds' }),
      createCandidate('Kale'),
    ];
    expect(await listSuggestedNames(foods)).toEqual(['Kale', 'Nuts']);
  });

  test('an amount beyond a gap earns nothing', async () => {
    const foods = [
      createCandidate('Clams', { iron: 80 }, { family: 'Shellfish' }),
      createCandidate('Kale', { iron: 12, calcium: 100 }),
    ];
    expect(await listSuggestedNames(foods)).toEqual(['Kale', 'Clams']);
  });

  test('only the best food of a family is listed', async () => {
    expect(
      await listSuggestedNames([createCandidate('Chard', { iron: 4 }), createCandidate('Kale')])
    ).toEqual(['Kale']);
  });

  test.each<[string, TestFood]>([
    ['would pass a ceiling', createCandidate('Kale', { sodium: 602 })],
    ['would pass an upper level', createCandidate('Kale', { zinc: 21 })],
    ['lacks the value of a ceiling', ['Kale', { energy: 200, iron: 6 }]],
    ['is not everyday', createCandidate('Kale', {}, { commonness: 'rare' })],
  ])('a food that %s is not listed', async (_reason, food) => {
    expect(await listSuggestedNames([food])).toEqual([]);
  });

  test('a food that exactly reaches a ceiling is listed', async () => {
    expect(await listSuggestedNames([createCandidate('Kale', { sodium: 600 })])).toEqual(['Kale']);
  });

  test('a food that may contain an excluded ingredient is not listed', async () => {
    const foods = [createCandidate('Kale', {}, { mayContain: ['milk'] })];
    expect(await listSuggestedNames(foods, day, { excludedIngredients: ['milk'] })).toEqual([]);
  });

  test('past a ceiling, only foods that are low in it are listed', async () => {
    const foods = [
      createCandidate('Clams', { sodium: 100 }, { family: 'Shellfish' }),
      createCandidate('Kale', { sodium: 80 }),
    ];
    expect(
      await listSuggestedNames(foods, createRecipe('Salty', { 'test-rice': 200 }, { scope: 'day' }))
    ).toEqual(['Kale']);
  });

  test('a suggestion says what it adds', async () => {
    const { suggestions } = await loadBalance(
      createTestCatalog(RICE, createCandidate('Kale', { calcium: 200 })),
      day,
      person
    );
    expect(describeAdditions(suggestions[0], 'kcal')).toMatch(
      /^Adds 3\smg iron and 100\smg calcium$/
    );
  });

  test('adding a suggestion puts a serving in each serving of the recipe', () => {
    const [food] = createTestCatalog(createCandidate('Kale')).listFoods();
    expect(createGapIngredient(food, { ...day, servingCount: 4 }).grams).toBe(200);
  });

  test('a second call loads no amounts', async () => {
    const catalog = createTestCatalog(RICE, createCandidate('Kale'));
    await loadBalance(catalog, day, person);
    const loadFoodAmounts = jest.fn();
    await loadBalance({ ...catalog, loadFoodAmounts }, day, person);
    expect(loadFoodAmounts).not.toHaveBeenCalled();
  });

  describe('the handout', () => {
    async function renderHandout(isIncluded: boolean): Promise<string> {
      const balance = await loadBalance(
        createTestCatalog(RICE, createCandidate('<Kale>')),
        day,
        person
      );
      return createRecipeHandoutContent('Day', balance, 'kcal').renderBody(() => isIncluded).source;
    }

    test('has the ingredients, the gaps and the escaped suggestions', async () => {
      expect(await renderHandout(true)).toMatch(/Rice[^]*3 of 9 mg[^]*&lt;Kale&gt;/);
    });

    test('leaves out an unticked suggestion', async () => {
      expect(await renderHandout(false)).not.toContain('Kale');
    });
  });
});

describe('on the built catalog', () => {
  /** White rice, chicken breast, white bread and olive oil. */
  const plainFoods = { 'usda-20045': 450, 'usda-05064': 150, 'usda-18069': 120, 'usda-04053': 30 };
  const people: [string, Person][] = [
    ['no profile', DEFAULT_PERSON],
    ['a pregnant vegan', createTestPerson({ diet: 'vegan', maternalStatus: 'pregnancy' })],
    [
      'a kidney patient',
      createTestPerson({
        customTargets: [{ nutrientId: 'potassium', amount: 1200, isCeiling: true }],
      }),
    ],
  ];
  let catalog: FoodRepository;
  beforeAll(async () => {
    catalog = await openBuiltCatalog();
  });

  function listExcessIds({ rows }: RecipeBalance): string[] {
    return rows.filter(({ status }) => status === 'over').map(({ nutrient }) => nutrient.id);
  }

  describe.each([
    createRecipe('a meal', plainFoods, { servingCount: 3 }),
    createRecipe('a day', plainFoods, { scope: 'day' }),
  ])('$name of rice, chicken and bread', (recipe) => {
    test.each(people)('gets only foods that suit %s', async (_name, person) => {
      const { suggestions } = await loadBalance(catalog, recipe, person);
      expect(suggestions.length).toBeGreaterThanOrEqual(4);
      expect(suggestions.filter(({ food }) => !canSuggestFood(food, person))).toEqual([]);
    });

    test.each(people)(
      'passes no further limit of %s with any suggestion',
      async (_name, person) => {
        const balance = await loadBalance(catalog, recipe, person);
        for (const { food } of balance.suggestions) {
          const extendedRecipe = appendIngredient(recipe, createGapIngredient(food, recipe));
          expect(listExcessIds(await loadBalance(catalog, extendedRecipe, person))).toEqual(
            listExcessIds(balance)
          );
        }
      }
    );

    test('is offered greens, fruit and fish', async () => {
      const { suggestions } = await loadBalance(catalog, recipe, DEFAULT_PERSON);
      expect(suggestions.map(({ food }) => food.family)).toEqual(
        expect.arrayContaining(['Leafy greens', 'Fruit', 'Fish'])
      );
    });
  });
});
