import { listHighLimitedRows } from './highlights';
import type { NutrientTable } from './nutrientTable';
import type { FoodGroup } from '../food';

export interface SwapGoal {
  nutrientId: string;
  direction: 'more' | 'less';
}

export const COMMON_SWAP_GOALS: readonly (SwapGoal & { text: string })[] = [
  { text: 'Less sodium', nutrientId: 'sodium', direction: 'less' },
  { text: 'More protein', nutrientId: 'protein', direction: 'more' },
  { text: 'More fiber', nutrientId: 'fiber', direction: 'more' },
  { text: 'Less saturated fat', nutrientId: 'saturated-fat', direction: 'less' },
  { text: 'Less sugar', nutrientId: 'sugars', direction: 'less' },
  { text: 'Less energy', nutrientId: 'energy', direction: 'less' },
];

const GOAL_NUTRIENT_IDS: Record<FoodGroup, string> = {
  vegetable: 'fiber',
  fruit: 'fiber',
  grain: 'fiber',
  meat: 'saturated-fat',
  seafood: 'protein',
  dairy: 'protein',
  nut: 'protein',
  other: 'energy',
};

/** Suggests less of what the portion is high in, else the usual goal for the food's group. */
export function suggestSwapGoal(table: NutrientTable): SwapGoal {
  const highRows = listHighLimitedRows(table);
  const ownCeilingRow = highRows.find(({ nutrient }) =>
    table.person.maximums.some(
      ({ nutrientId, kind }) => nutrientId === nutrient.id && kind === 'ceiling'
    )
  );
  if (ownCeilingRow) return { nutrientId: ownCeilingRow.nutrient.id, direction: 'less' };

  // Few foods have an added-sugars value to compare.
  const highIds = highRows.map(({ nutrient: { id } }) => (id === 'added-sugars' ? 'sugars' : id));
  const [goal] = [...highIds, GOAL_NUTRIENT_IDS[table.food.group]].flatMap((id) =>
    COMMON_SWAP_GOALS.filter(({ nutrientId }) => nutrientId === id)
  );
  return goal;
}
