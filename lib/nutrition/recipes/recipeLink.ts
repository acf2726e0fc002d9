import {
  createIngredient,
  EMPTY_RECIPE,
  MAX_INGREDIENT_COUNT,
  MAX_RECIPE_WEIGHT_G,
  RECIPE_SCOPES,
  type RecipeDraft,
  type RecipeIngredient,
} from './recipe';
import { parseServingCount } from './recipeYield';
import type { Food } from '../food';
import { parseId, type LinkParams, type ParsedLink } from '../linkParams';
import { parseLinkAmount } from '../parseAmount';
import { UNKNOWN_LOCALE } from '../parseNumber';
import { readLink } from '../readLink';

type FindFood = (foodId: string) => Food | undefined;

function parseGrams(text: string): number | undefined {
  const { value } = parseLinkAmount(text.trim(), 'g');
  return value && value <= MAX_RECIPE_WEIGHT_G ? value : undefined;
}

function parseItem(item: string, findFood: FindFood): RecipeIngredient | undefined {
  const [foodId, ...amountParts] = item.split(':');
  const food = findFood(parseId(foodId));
  const grams = parseGrams(amountParts.join(':'));
  return food && grams ? createIngredient(food, { label: null, grams }) : undefined;
}

/** Parses `items=<id>:<grams>,…` with the optional `cooked`, `servings`, `name` and `as`. */
export function parseRecipeLink(params: LinkParams, findFood: FindFood): ParsedLink<RecipeDraft> {
  const { items = '', ...otherParams } = params;
  const ingredients: RecipeIngredient[] = [];
  const ignoredItems: string[] = [];
  for (const item of items.split(',').filter((text) => text.trim() !== '')) {
    const ingredient = parseItem(item, findFood);
    if (ingredient && ingredients.length < MAX_INGREDIENT_COUNT) ingredients.push(ingredient);
    else ignoredItems.push(`items=${item}`);
  }

  const { view, ignoredParams } = readLink(otherParams, (link) => ({
    name: link.readValue('name', String) ?? EMPTY_RECIPE.name,
    ingredients,
    servingCount:
      link.readValue('servings', (text) => parseServingCount(text, UNKNOWN_LOCALE).value) ??
      EMPTY_RECIPE.servingCount,
    cookedGrams: link.readValue('cooked', parseGrams) ?? EMPTY_RECIPE.cookedGrams,
    scope: link.readOption('as', RECIPE_SCOPES) ?? EMPTY_RECIPE.scope,
  }));
  return { view, ignoredParams: [...ignoredItems, ...ignoredParams] };
}
