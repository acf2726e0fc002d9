import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';

import type { DisplayName } from './buildDisplayName';
import { formatBrandedText } from './letterCase';
import { normalizeText } from '../../wordList';

export interface NamedFood extends DisplayName {
  foodNumber: string;
  name: string;
}

function getDisplayKey({ title, subtitle }: DisplayName): string {
  return `${title}|${subtitle}`.toLowerCase();
}

function splitPhrases(name: string): string[] {
  return name
    .split(/[,()]/)
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}

/** Returns the phrases that were dropped from `food`'s name and that some duplicate lacks. */
function findDroppedPhrases(food: NamedFood, duplicates: readonly NamedFood[]): string[] {
  const displayedText = normalizeText(`${food.title} ${food.subtitle}`);
  return splitPhrases(food.name)
    .filter((phrase) => {
      const text = normalizeText(phrase);
      return (
        !displayedText.includes(text) &&
        duplicates.some((other) => !normalizeText(other.name).includes(text))
      );
    })
    .map(formatBrandedText);
}

function extendDuplicates<Food extends NamedFood>(
  foods: readonly Food[],
  getExtraDetails: (food: Food, duplicates: readonly Food[]) => string[]
): Food[] {
  const foodsByKey = new Map<string, Food[]>();
  for (const food of foods) {
    const key = getDisplayKey(food);
    foodsByKey.set(key, [...(foodsByKey.get(key) ?? []), food]);
  }
  return foods.map((food) => {
    const duplicates = foodsByKey.get(getDisplayKey(food)) ?? [];
    if (duplicates.length < 2) return food;
    const details = [food.subtitle, ...getExtraDetails(food, duplicates)].filter(Boolean);
    return { ...food, subtitle: capitalizeFirst(details.join(', ')) };
  });
}

/**
 * Makes each pair of title and subtitle unique, first by restoring dropped words, then by adding
 * the food number where USDA's own names do not differ.
 */
export function disambiguateNames<Food extends NamedFood>(foods: readonly Food[]): Food[] {
  const restoredFoods = extendDuplicates(foods, findDroppedPhrases);
  return extendDuplicates(restoredFoods, (food) => [`USDA no. ${food.foodNumber}`]);
}
