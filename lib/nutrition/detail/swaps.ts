import { findCloseMatches, findSimilarFoods } from './similarFoods';
import type { SwapGoal } from './swapGoals';
import { computeTradeOff, loadMonitoredColumns, type SwapTradeOff } from './swapTradeOff';
import type { ColumnSource } from '../column';
import { computeDifferencePercent, isSignificant } from '../compare/difference';
import { getDailyIntakePercent } from '../dailyValues';
import type { Food } from '../food';

const MAX_SWAP_COUNT = 12;
const MAX_OWN_FORM_COUNT = 3;
/** In percent of a day's intake per 100 g. It keeps 0 mg of sodium from beating 1 mg. */
const MIN_GAIN_PERCENT = 0.5;

export interface Swap extends SwapTradeOff {
  food: Food;
  /** The goal nutrient per 100 g. */
  amount: number;
  /** The same, in the food that it replaces. */
  originalAmount: number;
  isTrace: boolean;
  /** Another form of the food, or a close match. */
  isClose: boolean;
}

/** Returns similar foods that are at least 10% better for `goal`: the close ones, then the rest. */
export async function loadSwaps(
  source: ColumnSource,
  food: Food,
  goal: SwapGoal,
  canOffer: (other: Food) => boolean = () => true
): Promise<Swap[]> {
  const [{ amounts, traceIndexes }, monitoredColumns] = await Promise.all([
    source.loadColumn(goal.nutrientId),
    loadMonitoredColumns(source, goal.nutrientId),
  ]);

  const sign = goal.direction === 'more' ? 1 : -1;
  const getGain = (other: Food): number => sign * (amounts[other.index] - amounts[food.index]);
  const compareByGain = (first: Food, second: Food): number => getGain(second) - getGain(first);

  function isBetter(other: Food): boolean {
    const gain = getGain(other);
    const gainPercent = getDailyIntakePercent(goal.nutrientId, gain);
    const isNotable = gainPercent === null ? gain > 0 : gainPercent >= MIN_GAIN_PERCENT;
    return (
      isNotable &&
      isSignificant(computeDifferencePercent(amounts[other.index], amounts[food.index]))
    );
  }

  const { ownForms, otherFoods } = findSimilarFoods(source.foods, food, canOffer);
  // Forms with one amount, such as the salted and the unsalted, are one swap.
  const isFirstWithAmount = (form: Food): boolean =>
    ownForms.find((other) => getGain(other) === getGain(form)) === form;
  const betterForms = ownForms
    .filter(isBetter)
    .filter(isFirstWithAmount)
    .slice(0, MAX_OWN_FORM_COUNT)
    .sort(compareByGain);
  const betterFoods = otherFoods.filter(isBetter).sort(compareByGain);
  const closeMatches = findCloseMatches(food, betterFoods);
  // Makers sell a food with less of something, whereas more of it usually takes another food.
  const closeFoods =
    goal.direction === 'less'
      ? [...betterForms, ...closeMatches]
      : [...closeMatches, ...betterForms];

  return [...new Set([...closeFoods, ...betterFoods])].slice(0, MAX_SWAP_COUNT).map((other) => ({
    food: other,
    amount: amounts[other.index],
    originalAmount: amounts[food.index],
    isTrace: traceIndexes.has(other.index),
    isClose: closeFoods.includes(other),
    ...computeTradeOff(food, other, monitoredColumns),
  }));
}
