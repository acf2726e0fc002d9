import { capitalizeFirst } from '../capitalizeFirst';
import type { Food } from '../food';
import { uncapitalizeName } from '../nutrientNames';
import { isOwnFood } from '../own/ownTable';

function listDetails({ subtitle }: Food): string[] {
  return uncapitalizeName(subtitle).split(', ').filter(Boolean);
}

/** Returns the fewest leading details of each of `sameTitleFoods` that tell the most of them apart. */
function listDistinctDetails(sameTitleFoods: readonly Food[]): string[] {
  const detailLists = sameTitleFoods.map(listDetails);
  const ownLists = detailLists.map((details) =>
    details.filter((detail) => !detailLists.every((list) => list.includes(detail)))
  );
  const takeDetails = (count: number): string[] =>
    ownLists.map((details) => details.slice(0, count).join(', '));
  const distinctCount = new Set(takeDetails(Infinity)).size;
  let count = 1;
  while (new Set(takeDetails(count)).size < distinctCount) count++;
  return takeDetails(count);
}

/** Returns the words that tell `food` from the others of `foods` with its title, or ''. */
export function getQualifier(food: Food, foods: readonly Food[]): string {
  const sameTitleFoods = foods.filter((other) => other.title === food.title);
  if (isOwnFood(food) && sameTitleFoods.length > 1) return uncapitalizeName(food.category);
  const qualifiers = listDistinctDetails(sameTitleFoods);
  const qualifier = qualifiers[sameTitleFoods.indexOf(food)];
  const isUnique = qualifiers.indexOf(qualifier) === qualifiers.lastIndexOf(qualifier);
  return isUnique ? qualifier : `${food.tableId.toUpperCase()} ${food.sourceCode}`;
}

/** Returns the subtitle with the qualifier first, where truncation cannot hide it. */
export function getDistinctSubtitle(food: Food, foods: readonly Food[]): string {
  const qualifier = getQualifier(food, foods);
  if (qualifier === '') return food.subtitle;
  const details = new Set([...qualifier.split(', '), ...listDetails(food)]);
  return capitalizeFirst([...details].join(', '));
}
