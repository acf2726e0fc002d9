import { useMemo } from 'react';

import { isInGroupsAndTables } from '@/lib/catalog/foodRepository';
import type { Food } from '@/lib/nutrition/food';
import type { SearchCriteria } from '@/lib/search/searchCriteria';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { useCatalog } from './useCatalog';

export type SearchListItem = Food | { heading: string } | { unavailableId: string };

function addHeading(heading: string, items: SearchListItem[]): SearchListItem[] {
  return items.length === 0 ? [] : [{ heading }, ...items];
}

/** Lists the recently viewed foods and then the favourites, for an empty query. */
export function usePersonalFoods({ groups, tableIds }: SearchCriteria): SearchListItem[] {
  const { findFood } = useCatalog();
  const recentViews = useUserDataStore((data) => data.recentViews);
  const favourites = useUserDataStore((data) => data.favourites);

  return useMemo(() => {
    const isShown = (item: SearchListItem): boolean =>
      !('id' in item) || isInGroupsAndTables(item, groups, tableIds);
    const recentItems = recentViews.flatMap(({ foodId }) => findFood(foodId) ?? []);
    const favouriteItems = favourites.map(
      ({ foodId }) => findFood(foodId) ?? { unavailableId: foodId }
    );
    return [
      ...addHeading('Recently viewed', recentItems.filter(isShown)),
      ...addHeading('Favourites', favouriteItems.filter(isShown)),
    ];
  }, [findFood, recentViews, favourites, groups, tableIds]);
}
