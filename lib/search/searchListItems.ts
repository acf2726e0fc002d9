import type { Food } from '@/lib/nutrition/food';

import type { FoodMatch } from './matching/matchFoods';
import type { FoodSearchResult } from './searchFoods';

export interface FoodItem {
  /** A `form` is listed under its expanded match. */
  type: 'food' | 'form';
  key: string;
  food: Food;
  /** Absent for a recent or favourite food. */
  match?: FoodMatch;
}

/** The key of a heading is its text, and that of an unavailable food is its id. */
export type SearchListItem =
  FoodItem | { type: 'heading'; key: string } | { type: 'unavailable'; key: string };

export function createFoodItem(food: Food, match?: FoodMatch): FoodItem {
  return { type: !match || match.food === food ? 'food' : 'form', key: food.id, food, match };
}

export function addHeading(heading: string, items: SearchListItem[]): SearchListItem[] {
  return items.length === 0 ? [] : [{ type: 'heading', key: heading }, ...items];
}

/** Lists the matches or else the suggestions, each of `expandedFoodIds` above its other forms. */
export function listResultItems(
  { matches, suggestions }: FoodSearchResult,
  expandedFoodIds: readonly string[]
): SearchListItem[] {
  function listMatchItems(match: FoodMatch): FoodItem[] {
    const otherForms = expandedFoodIds.includes(match.food.id)
      ? match.listForms().filter((form) => form !== match.food)
      : [];
    return [match.food, ...otherForms].map((food) => createFoodItem(food, match));
  }
  return [
    ...matches.flatMap(listMatchItems),
    ...addHeading('Similar foods', suggestions.flatMap(listMatchItems)),
  ];
}
