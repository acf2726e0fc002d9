import { filterFoods } from '@/lib/nutrition/foodList';
import { loadScatterPlot, type ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';

import { loadRanking, type ViewChanges } from '../support/loadViews';
import { createTestCatalog, type TestFood } from '../support/testCatalog';

/** Plots protein against sodium, unless `changes` say otherwise. */
export async function loadTestPlot(foods: TestFood[], changes?: ViewChanges): Promise<ScatterPlot> {
  const catalog = createTestCatalog(...foods);
  return loadScatterPlot(catalog, await loadRanking(catalog, { againstId: 'sodium', ...changes }));
}

export function listFrontNames({ foods, frontIndexes }: ScatterPlot): string[] {
  return frontIndexes.map((index) => foods.get(index).name);
}

export function getFood({ foods }: ScatterPlot, name: string) {
  return filterFoods(foods, { name: (other) => other === name })[0];
}
