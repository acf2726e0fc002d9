import fc from 'fast-check';

import { convertToBasis, scaleToPortion } from '@/lib/nutrition/basis';
import { readBoundedAmount } from '@/lib/nutrition/column';
import { getAmount, type FoodProfile } from '@/lib/nutrition/food';
import { INGREDIENTS } from '@/lib/nutrition/foodLabels';
import { createEnergyQuantity, formatQuantity } from '@/lib/nutrition/quantity';
import { appendIngredient } from '@/lib/nutrition/recipes/recipe';
import { listCircularFoodIds } from '@/lib/nutrition/recipes/recipeGraph';
import { addUserFoods } from '@/lib/state/userCatalog';

import { addRecipes, createRecipe, getFoodId, loadRecipeFood } from './recipeFixtures';
import { createOwnFood } from '../ownFoods/createOwnFood';
import { openBuiltCatalog } from '../support/builtCatalog';
import { createTestCatalog } from '../support/testCatalog';
import { createUserData, createUuid } from '../user/userRecords';

const catalog = createTestCatalog(
  [
    'Oats',
    { water: 10, energy: 400, iron: 4, sodium: 2 },
    { contains: [], mayContain: ['gluten', 'milk'] },
  ],
  [
    'Milk',
    { water: 90, energy: 60, sodium: 40 },
    { contains: ['milk'], hazards: ['unpasteurised'] },
  ],
  ['Syrup', { energy: 300 }]
);

describe('100 g of raw rice that weighs 280 g cooked', () => {
  let rawRice: FoodProfile;
  let cookedRice: FoodProfile;
  beforeAll(async () => {
    const builtCatalog = await openBuiltCatalog();
    rawRice = (await builtCatalog.get('usda-20044'))!;
    cookedRice = await loadRecipeFood(
      builtCatalog,
      createRecipe('Rice', { 'usda-20044': 100 }, { cookedGrams: 280 })
    );
  });

  test('has 365 kcal in all', () => {
    expect(scaleToPortion(getAmount(cookedRice, 'energy')!, 280)).toBeCloseTo(365, 6);
  });

  test('reads 130.4 kcal per 100 g', () => {
    expect(formatQuantity(createEnergyQuantity(cookedRice.energyKcal!, 'kcal'))).toBe('130.4 kcal');
  });

  test('has the dry-matter protein of raw rice', () => {
    const [cooked, raw] = [cookedRice, rawRice].map((food) =>
      convertToBasis(getAmount(food, 'protein')!, 'g', food, 'dry')
    );
    expect(cooked).toBeCloseTo(raw, 6);
  });
});

describe('a recipe', () => {
  const porridge = createRecipe(
    'Porridge',
    { 'test-oats': 50, 'test-milk': 150 },
    { servingCount: 2 }
  );

  test('weights its ingredients by their grams', async () => {
    expect(getAmount(await loadRecipeFood(catalog, porridge), 'energy')).toBe(145);
  });

  test('is divided into its servings', async () => {
    expect((await loadRecipeFood(catalog, porridge)).serving.grams).toBe(100);
  });

  test('has a lower bound that names the ingredient without a value', async () => {
    expect((await loadRecipeFood(catalog, porridge)).values.get('iron')).toMatchObject({
      amount: 1,
      isLowerBound: true,
      note: 'No value for “Milk”.',
    });
  });

  test('has no value for a nutrient that no ingredient has', async () => {
    expect((await loadRecipeFood(catalog, porridge)).values.has('zinc')).toBe(false);
  });

  test('has no moisture if an ingredient lacks water', async () => {
    const recipe = createRecipe('Sweet oats', { 'test-oats': 50, 'test-syrup': 10 });
    expect((await loadRecipeFood(catalog, recipe)).moistureG).toBeNull();
  });

  test('contains whatever its ingredients contain', async () => {
    expect(await loadRecipeFood(catalog, porridge)).toMatchObject({
      contains: ['milk'],
      mayContain: ['gluten'],
      hazards: ['unpasteurised'],
      isPlant: false,
    });
  });

  test('may contain anything if an ingredient is unavailable', async () => {
    const recipe = createRecipe('Import', { 'test-oats': 50, 'rda-1': 50 });
    expect((await loadRecipeFood(catalog, recipe)).mayContain).toHaveLength(INGREDIENTS.length);
  });

  test('follows an edit of an own food', async () => {
    const whey = createOwnFood('Whey', { sodium: 70 });
    const shake = createRecipe('Shake', { [getFoodId(whey)]: 30 });
    const data = createUserData({
      ownFoods: [{ ...whey, amounts: { sodium: 80 } }],
      recipes: [shake],
    });
    expect(getAmount((await addUserFoods(catalog, data).get(getFoodId(shake)))!, 'sodium')).toBe(
      80
    );
  });

  test('gains cooked weight with a food that is added to the finished dish', () => {
    const recipe = appendIngredient({ ...porridge, cookedGrams: 180 }, porridge.ingredients[0]);
    expect(recipe.cookedGrams).toBe(230);
  });
});

describe('nested recipes', () => {
  const base = createRecipe('Base', { 'test-oats': 50, 'test-milk': 150 }, { cookedGrams: 100 });
  const bowl = createRecipe('Bowl', { [getFoodId(base)]: 100, 'test-oats': 100 });
  const day = createRecipe('Day', { [getFoodId(bowl)]: 400 });

  test('use the inner recipe as cooked', async () => {
    expect(getAmount(await loadRecipeFood(catalog, day, base, bowl), 'energy')).toBe(345);
  });

  test('inherit a lower bound', async () => {
    expect((await loadRecipeFood(catalog, bowl, base)).values.get('iron')).toMatchObject({
      amount: 3,
      isLowerBound: true,
      note: 'Only partly known for “Base”.',
    });
  });

  test('may not include a recipe that contains them at any depth', () => {
    expect(listCircularFoodIds([day, bowl, base], base.id)).toEqual(
      [base, bowl, day].map(getFoodId)
    );
  });

  test('load at a depth of 10,000', () => {
    const recipes = [base];
    while (recipes.length < 10_000)
      recipes.push(createRecipe('Nested', { [getFoodId(recipes.at(-1)!)]: 1 }));
    expect(
      addRecipes(catalog, ...recipes)
        .listFoods()
        .at(-1)!.energyKcal
    ).toBe(290);
  });

  test('have the same values in a column and in a profile, even in a cycle', async () => {
    const ids = [0, 1, 2, 3].map(createUuid);
    const foodId = fc.constantFrom(
      'test-oats',
      'test-milk',
      'test-syrup',
      ...ids.map((id) => getFoodId({ id }))
    );
    const items = fc.dictionary(foodId, fc.integer({ min: 1, max: 500 }), {
      minKeys: 1,
      maxKeys: 4,
    });
    const property = fc.asyncProperty(fc.tuple(items, items, items, items), async (itemLists) => {
      const recipes = itemLists.map((list, index) =>
        createRecipe(`Recipe ${index}`, list, { id: ids[index] })
      );
      const repository = addRecipes(catalog, ...recipes);
      const column = await repository.loadColumn('sodium');
      for (const recipe of recipes) {
        const food = (await repository.get(getFoodId(recipe)))!;
        const [actual, expected] = [
          readBoundedAmount(column, food.index),
          food.values.get('sodium'),
        ];
        expect([actual?.amount, actual?.isLowerBound]).toEqual([
          expected?.amount,
          expected?.isLowerBound,
        ]);
      }
    });
    await fc.assert(property, { seed: 18, numRuns: 100 });
  });
});

test('a recipe that is nested 10,000 deep has the energy of its only food', () => {
  const recipes = [createRecipe('Level 0', { 'test-oats': 100 })];
  while (recipes.length < 10_000) {
    const nestedId = getFoodId(recipes[recipes.length - 1]);
    recipes.push(createRecipe(`Level ${recipes.length}`, { [nestedId]: 100 }));
  }
  const { foods } = addRecipes(catalog, ...recipes);
  expect(foods.get(foods.length - 1).energyKcal).toBe(400);
});
