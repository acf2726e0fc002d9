import { isInGroupsAndTables } from '@/lib/catalog/foodRepository';
import { compareFoodNames } from '@/lib/nutrition/assembleFood';
import type { Food } from '@/lib/nutrition/food';
import { formatOwnFoodId } from '@/lib/nutrition/own/ownTable';
import { isMyFoods, type SearchCriteria } from '@/lib/search/searchCriteria';
import { addHeading, createFoodItem, type SearchListItem } from '@/lib/search/searchListItems';
import type { UserData } from '@/lib/user/userData';

type PersonalData = Pick<UserData, 'favourites' | 'recentViews' | 'ownFoods' | 'recipes'>;

/** Lists what Search shows for an empty query: the user's own, recent or favourite foods. */
export function listPersonalItems(
  criteria: SearchCriteria,
  { favourites, recentViews, ownFoods, recipes }: PersonalData,
  findFood: (foodId: string) => Food | undefined
): SearchListItem[] {
  const { query, groups, tableIds } = criteria;
  if (query !== '') return [];
  if (isMyFoods(criteria) && !criteria.isFavouritesOnly) {
    const listItems = (records: readonly { id: string }[]): SearchListItem[] =>
      records
        .flatMap(({ id }) => findFood(formatOwnFoodId(id)) ?? [])
        .filter((food) => isInGroupsAndTables(food, groups, tableIds))
        .sort(compareFoodNames)
        .map((food) => createFoodItem(food));
    return [
      ...addHeading('My recipes', listItems(recipes)),
      ...addHeading('My foods', listItems(ownFoods)),
    ];
  }
  const showsFavourites = criteria.isFavouritesOnly || recentViews.length === 0;
  const foodItems = (showsFavourites ? favourites : recentViews).flatMap(
    ({ foodId }): SearchListItem[] => {
      const food = findFood(foodId);
      // A deleted food's star is kept for Undo.
      const isDeleted = foodId.startsWith(formatOwnFoodId(''));
      if (!food) return showsFavourites && !isDeleted ? [{ type: 'unavailable', key: foodId }] : [];
      return isInGroupsAndTables(food, groups, tableIds) ? [createFoodItem(food)] : [];
    }
  );
  return addHeading(showsFavourites ? 'Favourites' : 'Recently viewed', foodItems);
}
