import { computePublishedScore, listScoreInputs, type PublishedScore } from './publishedScore';
import { createPairCache } from '../createPairCache';
import type { FoodIndexes } from '../foodIndexes';
import type { LoadedColumns } from '../loadedColumns';

/** The states of a food that is evaluated. Any other food has 0. */
const IN_SCOPE = 1;
const OUT_OF_SCOPE = 2;

/** Both arrays are indexed by `Food.index`. */
interface ScoreCache {
  values: Float64Array;
  states: Uint8Array;
}

interface ScoreColumn {
  /** Indexed by `Food.index`. NaN for a food that is out of scope or lacks an input. */
  values: Float64Array;
  isOutOfScope(foodIndex: number): boolean;
}

const getScoreCache = createPairCache<ScoreCache>();

/** Scores the foods at `foodIndexes`. A score depends only on its food, so each is computed once. */
export function getScoreColumn(
  { foods, getColumn }: LoadedColumns,
  foodIndexes: FoodIndexes,
  score: PublishedScore
): ScoreColumn {
  const { values, states } = getScoreCache(foods, score, () => ({
    values: new Float64Array(foods.length).fill(NaN),
    states: new Uint8Array(foods.length),
  }));
  const amountsById = Object.fromEntries(
    listScoreInputs(score).map((id) => [id, getColumn(id).amounts])
  );
  const produceValues = foods.getField('isProduce').listValues();
  const produceCodes = foods.getField('isProduce').listCodes();

  /** Caches the food's score, and returns its state. */
  function evaluateFood(index: number): number {
    const readAmount = (nutrientId: string): number => amountsById[nutrientId][index];
    const isInScope = score.isInScope(readAmount, produceValues[produceCodes[index]]);
    if (isInScope) values[index] = computePublishedScore(score, readAmount);
    return (states[index] = isInScope ? IN_SCOPE : OUT_OF_SCOPE);
  }

  const count = foodIndexes.length;
  for (let position = 0; position < count; position++) {
    if (!states[foodIndexes[position]]) evaluateFood(foodIndexes[position]);
  }
  return {
    values,
    isOutOfScope: (index) => (states[index] || evaluateFood(index)) === OUT_OF_SCOPE,
  };
}
