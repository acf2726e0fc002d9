import { useMemo, useState } from 'react';

import { isInGroupsAndTables } from '@/lib/catalog/foodRepository';
import { compareFoodNames } from '@/lib/nutrition/assembleFood';
import type { Food } from '@/lib/nutrition/food';
import { formatOwnFoodId, isOwnFood } from '@/lib/nutrition/own/ownTable';
import { isMyFoods } from '@/lib/search/searchCriteria';
import {
  addHeading,
  createFoodItem,
  listResultItems,
  type FoodItem,
  type SearchListItem,
} from '@/lib/search/searchListItems';
import { hasHangul } from '@/lib/search/words';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { EMPTY_USER_DATA } from '@/lib/user/userData';

import { useCatalog } from './useCatalog';
import { useHomeTables } from './useHomeTables';
import type { SearchResults } from './useSearchResults';

export interface SearchList {
  items: readonly SearchListItem[];
  /** Changes with the criteria. */
  listKey: string;
  favouriteIds: ReadonlySet<string>;
  expandedFoodId: string | null;
  toggleForms: (foodId: string) => void;
  /** Null for a food from the same country as the first. */
  getSourceLabel: (food: Food) => string | null;
  showsLocalName: boolean;
}

/** Lists the results or, for an empty query, the user's own, recent or favourite foods. */
export function useSearchList({ criteria, foodResult, findFood }: SearchResults): SearchList {
  const { getSourceLabel, hasMixedCountries } = useCatalog();
  const { country } = useHomeTables();
  const favourites = useUserDataStore((data) => data.favourites);
  const ownFoods = useUserDataStore((data) => data.ownFoods);
  const recipes = useUserDataStore((data) => data.recipes);
  // Opening a result records a view, which must not render the covered results again.
  const recentViews = useUserDataStore((data) => (foodResult ? EMPTY_USER_DATA : data).recentViews);
  const favouriteIds = useMemo(() => new Set(favourites.map(({ foodId }) => foodId)), [favourites]);
  const listKey = JSON.stringify(criteria);
  const [expansion, setExpansion] = useState<{ listKey: string; foodId: string } | null>(null);
  const expandedFoodId = expansion?.listKey === listKey ? expansion.foodId : null;

  const resultItems = useMemo(
    () => foodResult && listResultItems(foodResult, expandedFoodId),
    [foodResult, expandedFoodId]
  );
  const personalItems = useMemo(() => {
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
        if (!food)
          return showsFavourites && !isDeleted ? [{ type: 'unavailable', key: foodId }] : [];
        return isInGroupsAndTables(food, groups, tableIds) ? [createFoodItem(food)] : [];
      }
    );
    return addHeading(showsFavourites ? 'Favourites' : 'Recently viewed', foodItems);
  }, [criteria, favourites, recentViews, ownFoods, recipes, findFood]);
  const items = resultItems ?? personalItems;

  const firstFood = items.find(
    (item): item is FoodItem => 'food' in item && !isOwnFood(item.food)
  )?.food;
  return {
    items,
    listKey,
    favouriteIds,
    expandedFoodId,
    toggleForms: (foodId) => setExpansion(foodId === expandedFoodId ? null : { listKey, foodId }),
    getSourceLabel: (food) => getSourceLabel(food, hasMixedCountries([firstFood ?? food, food])),
    showsLocalName: country === 'KR' || hasHangul(criteria.query),
  };
}
