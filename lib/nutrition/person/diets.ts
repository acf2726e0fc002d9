import { ANIMAL_INGREDIENTS, INGREDIENTS, type Ingredient } from '../foodLabels';
import { joinNames } from '../nutrientNames';

export const DIETS = ['any', 'pescatarian', 'vegetarian', 'vegan'] as const;

export type Diet = (typeof DIETS)[number];

export interface DietaryChoices {
  diet: Diet;
  excludedIngredients: readonly Ingredient[];
}

export const DIET_NAMES: Record<Diet, string> = {
  any: 'Any diet',
  pescatarian: 'Pescatarian',
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
};

const DIET_EXCLUSIONS: Record<Diet, readonly Ingredient[]> = {
  any: [],
  pescatarian: ['meat', 'pork'],
  vegetarian: ['meat', 'pork', 'fish', 'crustacean', 'mollusc'],
  vegan: ANIMAL_INGREDIENTS,
};

/** For use inside a sentence. */
export const INGREDIENT_NAMES: Record<Ingredient, string> = {
  milk: 'milk',
  egg: 'egg',
  fish: 'fish',
  crustacean: 'crustaceans',
  mollusc: 'molluscs',
  'tree-nut': 'tree nuts',
  peanut: 'peanuts',
  gluten: 'gluten',
  soy: 'soy',
  sesame: 'sesame',
  meat: 'meat',
  pork: 'pork',
  honey: 'honey',
  alcohol: 'alcohol',
};

/** Lists what the diet and the single exclusions leave out together. */
export function listExcludedIngredients({
  diet,
  excludedIngredients,
}: DietaryChoices): Ingredient[] {
  const excluded = [...DIET_EXCLUSIONS[diet], ...excludedIngredients];
  return INGREDIENTS.filter((ingredient) => excluded.includes(ingredient));
}

/** Returns text such as "No milk, egg or soy", or an empty string for no ingredients. */
export function describeExclusions(ingredients: readonly Ingredient[]): string {
  const names = ingredients.map((ingredient) => INGREDIENT_NAMES[ingredient]);
  return names.length === 0 ? '' : `No ${joinNames(names, 'or')}`;
}
