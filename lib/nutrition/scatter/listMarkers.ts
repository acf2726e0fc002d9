import type { Food } from '../food';
import type { ScatterPlot } from './scatterPlot';

/** A highlighted point. Marked foods with the same two values share one. */
export interface Marker {
  /** The food that the label names. */
  food: Food;
  foodCount: number;
  isOnFront: boolean;
  isFavourite: boolean;
}

/**
 * Lists the markers in the order in which they get room for a label: `focusedFood`, `favourites`,
 * the two ends of the front, its everyday foods, then the rest. All these foods must be plotted.
 */
export function listMarkers(
  { foods, frontIndexes, x, y }: ScatterPlot,
  favourites: readonly Food[],
  focusedFood?: Food
): Marker[] {
  const front = frontIndexes.map((index) => foods.get(index));
  const [frontSet, favouriteSet] = [new Set(front), new Set(favourites)];
  const markedFoods = new Set([
    ...(focusedFood ? [focusedFood] : []),
    ...favourites,
    ...front.slice(0, 1),
    ...front.slice(-1),
    ...front.filter((food) => food.isEveryday),
    ...front,
  ]);

  const markersByPoint = new Map<string, Marker>();
  for (const food of markedFoods) {
    const key = `${x.fractions[food.index]} ${y.fractions[food.index]}`;
    const marker = markersByPoint.get(key) ?? {
      food,
      foodCount: 0,
      isOnFront: frontSet.has(food),
      isFavourite: favouriteSet.has(food),
    };
    markersByPoint.set(key, { ...marker, foodCount: marker.foodCount + 1 });
  }
  return [...markersByPoint.values()];
}
