import { extendRepository } from '@/lib/catalog/extendRepository';
import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { createOwnFoodLayer } from '@/lib/nutrition/own/createOwnFoodLayer';
import { createRecipeLayer } from '@/lib/nutrition/recipes/createRecipeLayer';
import { FOOD_KINDS } from '@/lib/user/records/mapFoodId';
import type { UserData } from '@/lib/user/userData';

import { createCatalog } from './createCatalog';
import { useServicesStore } from './services';
import { useUserDataStore } from './userDataStore';

export function addUserFoods(repository: FoodRepository, data: UserData): FoodRepository {
  // Oldest first, so that adding a food changes no other's index.
  const ownFoods = [...data.ownFoods].reverse();
  const ingredientSource = extendRepository(
    repository,
    createOwnFoodLayer(ownFoods, repository.nutrients())
  );
  const recipes = [...data.recipes].reverse();
  return extendRepository(ingredientSource, createRecipeLayer(recipes, ingredientSource));
}

let unsubscribeFromUserData: (() => void) | undefined;

/** Publishes `repository` with the user's foods as the catalog, and again whenever they change. */
export function publishCatalog(repository: FoodRepository): void {
  function updateCatalog(data: UserData): void {
    useServicesStore.setState({
      catalog: createCatalog(addUserFoods(repository, data), repository),
    });
  }

  unsubscribeFromUserData?.();
  unsubscribeFromUserData = useUserDataStore.subscribe((data, previousData) => {
    const isOpen = useServicesStore.getState().catalog !== null;
    if (isOpen && FOOD_KINDS.some((kind) => data[kind] !== previousData[kind])) updateCatalog(data);
  });
  updateCatalog(useUserDataStore.getState());
}
