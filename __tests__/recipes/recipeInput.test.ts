import { UNKNOWN_LOCALE } from '@/lib/nutrition/parseNumber';
import {
  createRecipeFormSchema,
  formatFormValues,
  type RecipeFormValues,
} from '@/lib/nutrition/recipes/recipeForm';
import { parseRecipeLink } from '@/lib/nutrition/recipes/recipeLink';

import { createRecipe } from './recipeFixtures';
import { createTestCatalog } from '../support/testCatalog';

describe('a link', () => {
  const foods = createTestCatalog(['Rice', {}], ['Peas', {}]).listFoods();
  const findFood = (foodId: string) => foods.find(({ id }) => id === foodId);

  test('sets the ingredients and the cooked weight', () => {
    expect(
      parseRecipeLink({ items: 'test-rice:100,test-peas:12.345', cooked: '280' }, findFood)
    ).toMatchObject({
      view: {
        ingredients: [
          { name: 'Rice', grams: 100 },
          { name: 'Peas', grams: 12.345 },
        ],
        cookedGrams: 280,
      },
      ignoredParams: [],
    });
  });

  test.each(['test-kale:5', 'test-peas', 'test-peas:0', 'test-peas:-1', 'test-peas:1e9'])(
    'names the invalid item %s and keeps the others',
    (item) => {
      expect(parseRecipeLink({ items: `${item},test-rice:100` }, findFood)).toMatchObject({
        view: { ingredients: [{ name: 'Rice' }] },
        ignoredParams: [`items=${item}`],
      });
    }
  );

  test('names an invalid cooked weight', () => {
    expect(parseRecipeLink({ cooked: '0' }, findFood).ignoredParams).toEqual(['cooked=0']);
  });
});

describe('the form', () => {
  const schema = createRecipeFormSchema({
    usedNames: ['Soup'],
    circularFoodIds: ['own-1'],
    minimumCookedGrams: 88,
    locale: UNKNOWN_LOCALE,
  });
  const values = formatFormValues(createRecipe('Rice', { 'test-rice': 100 }), UNKNOWN_LOCALE);

  test('converts a cooked weight to grams', () => {
    expect(schema.parse({ ...values, cookedGrams: '1,2 kg' }).cookedGrams).toBe(1200);
  });

  test.each<[Partial<RecipeFormValues>, string]>([
    [{ name: 'soup' }, 'Another recipe has this name.'],
    [{ servingCount: '0' }, 'Type a number from 1 to 1,000.'],
    [{ cookedGrams: '80' }, 'Even without water, this weighs 88 g.'],
    [{ ingredients: [] }, 'Add at least one ingredient.'],
    [
      { ingredients: [{ foodId: 'own-1', name: 'Bowl', grams: 1, measure: null }] },
      'Remove “Bowl”: it contains this recipe.',
    ],
  ])('refuses %j', (changes, message) => {
    expect(schema.safeParse({ ...values, ...changes }).error?.issues[0].message).toBe(message);
  });
});
