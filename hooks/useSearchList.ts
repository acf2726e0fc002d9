import { useMemo, useState } from 'react';

import type { Food } from '@/lib/nutrition/food';
import { isOwnFood } from '@/lib/nutrition/own/ownTable';
import { toggleItem } from '@/lib/nutrition/toggleItem';
import { listResultItems, type FoodItem, type SearchListItem } from '@/lib/search/searchListItems';
import { hasHangul } from '@/lib/search/words';
import { listPersonalItems } from '@/lib/state/listPersonalItems';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { EMPTY_USER_DATA } from '@/lib/user/userData';

import { useCatalog } from './useCatalog';
import { useHomeTables } from './useHomeTables';
import { useProfilePreload } from './useProfilePreload';
import type { SearchResults } from './useSearchResults';

const NO_IDS: readonly string[] = [];

export interface SearchList {
  items: readonly SearchListItem[];
  /** Changes with the criteria. */
  listKey: string;
  favouriteIds: ReadonlySet<string>;
  expandedFoodIds: readonly string[];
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
  const [expansion, setExpansion] = useState({ listKey, foodIds: NO_IDS });
  const expandedFoodIds = expansion.listKey === listKey ? expansion.foodIds : NO_IDS;

  const resultItems = useMemo(
    () => foodResult && listResultItems(foodResult, expandedFoodIds),
    [foodResult, expandedFoodIds]
  );
  const personalItems = useMemo(
    () => listPersonalItems(criteria, { favourites, recentViews, ownFoods, recipes }, findFood),
    [criteria, favourites, recentViews, ownFoods, recipes, findFood]
  );
  const items = resultItems ?? personalItems;
  useProfilePreload((maxCount) =>
    items.slice(0, maxCount).flatMap((item) => ('food' in item ? item.food.id : []))
  );

  const firstFood = items.find(
    (item): item is FoodItem => 'food' in item && !isOwnFood(item.food)
  )?.food;
  return {
    items,
    listKey,
    favouriteIds,
    expandedFoodIds,
    toggleForms: (foodId) =>
      setExpansion({ listKey, foodIds: toggleItem(expandedFoodIds, foodId) }),
    getSourceLabel: (food) => getSourceLabel(food, hasMixedCountries([firstFood ?? food, food])),
    showsLocalName: country === 'KR' || hasHangul(criteria.query),
  };
}
