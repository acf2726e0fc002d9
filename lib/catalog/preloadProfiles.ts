import type { FoodRepository } from './foodRepository';

/** Fills the profile cache. A failed load is not cached, so the screen's own query reports it. */
export function preloadProfiles(repository: FoodRepository, foodIds: readonly string[]): void {
  void Promise.allSettled(foodIds.map((id) => repository.get(id)));
}
