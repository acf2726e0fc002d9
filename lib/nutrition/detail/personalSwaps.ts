import type { SwapGoal } from './swapGoals';
import { loadSwaps, type Swap } from './swaps';
import type { ColumnSource } from '../column';
import { listDailyShareInputs, type DailyShare } from '../dailyShare';
import type { Food } from '../food';
import { loadColumns } from '../loadedColumns';
import { listB12Marks, loadMarkReader } from '../person/foodMarks';
import type { Person } from '../person/person';
import { canSuggestFood, hasRestrictions, type FoodMark } from '../person/restrictions';
import { createDailyShareReader } from '../ranking/subjects/dailyShareReader';

export interface PersonalSwap extends Swap {
  /** Of the goal nutrient in 100 g. */
  dailyShare: DailyShare | null;
  marks: readonly FoodMark[];
}

export interface PersonalSwaps {
  swaps: PersonalSwap[];
  /** How many swaps anyone else would be offered that are ruled out for the person. */
  hiddenCount: number;
}

export async function loadPersonalSwaps(
  source: ColumnSource,
  food: Food,
  goal: SwapGoal,
  person: Person,
  canOffer: (other: Food) => boolean = () => true
): Promise<PersonalSwaps> {
  const [swaps, unrestrictedSwaps, shareColumns, readMarks] = await Promise.all([
    loadSwaps(source, food, goal, (other) => canOffer(other) && canSuggestFood(other, person)),
    hasRestrictions(person) ? loadSwaps(source, food, goal, canOffer) : [],
    loadColumns(source, listDailyShareInputs(goal.nutrientId)),
    loadMarkReader(source, person, goal.nutrientId),
  ]);
  const readDailyShare = createDailyShareReader(shareColumns, goal.nutrientId, person.targets);
  return {
    swaps: swaps.map((swap) => ({
      ...swap,
      dailyShare: readDailyShare(swap.food.index, 100),
      marks: [...readMarks(swap.food.index), ...listB12Marks(swap.food, [goal.nutrientId])],
    })),
    hiddenCount: unrestrictedSwaps.filter((swap) => !canSuggestFood(swap.food, person)).length,
  };
}
