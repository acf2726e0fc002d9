import { readValue, type ColumnSource } from '../column';
import { computeDifferencePercent, isSignificant } from '../compare/difference';
import { getDailyIntakePercent } from '../dailyValues';
import type { Food } from '../food';
import type { Nutrient } from '../nutrient';

const MAX_SWAP_COUNT = 12;
const MAX_OWN_FORM_COUNT = 4;
/** Keeps dry foods from being offered for wet ones, which are not eaten in the same amounts. */
const MAX_MOISTURE_GAP_G = 25;
const SLIGHT_RISE_PERCENT = 2;
const MONITORED_IDS = ['sodium', 'potassium', 'phosphorus', 'saturated-fat', 'sugars'];

export interface SwapGoal {
  nutrientId: string;
  direction: 'more' | 'less';
}

/** Amounts are per 100 g. */
export interface NutrientRise {
  nutrient: Nutrient;
  fromAmount: number;
  toAmount: number;
  /** Too small a share of a day's intake to matter. */
  isSlight: boolean;
}

export interface Swap {
  food: Food;
  /** The goal nutrient per 100 g. */
  amount: number;
  isTrace: boolean;
  /** The monitored nutrient that rises by the largest share of a day's intake. */
  largestRise: NutrientRise | null;
  /** Monitored nutrients that cannot be compared, because either food lacks a value. */
  unmeasuredNutrients: Nutrient[];
}

interface MonitoredColumn {
  nutrient: Nutrient;
  amounts: Float64Array;
}

function isSimilarFood(food: Food, other: Food): boolean {
  if (!other.isEveryday || other.family !== food.family) return false;
  if (food.moistureG === null || other.moistureG === null) return true;
  return Math.abs(food.moistureG - other.moistureG) <= MAX_MOISTURE_GAP_G;
}

/** Keeps the first form of each other food, and a few forms of `food` itself. */
function limitForms(food: Food, candidates: readonly Food[]): Food[] {
  const formCounts = new Map<number, number>();
  return candidates.filter(({ variantGroup }) => {
    const formCount = (formCounts.get(variantGroup) ?? 0) + 1;
    formCounts.set(variantGroup, formCount);
    return formCount <= (variantGroup === food.variantGroup ? MAX_OWN_FORM_COUNT : 1);
  });
}

function compareMonitoredNutrients(
  food: Food,
  other: Food,
  columns: readonly MonitoredColumn[]
): Pick<Swap, 'largestRise' | 'unmeasuredNutrients'> {
  const unmeasuredNutrients: Nutrient[] = [];
  let largestRise: NutrientRise | null = null;
  let largestRisePercent = 0;
  for (const { nutrient, amounts } of columns) {
    const fromAmount = readValue(amounts, food.index);
    const toAmount = readValue(amounts, other.index);
    if (fromAmount === null || toAmount === null) {
      unmeasuredNutrients.push(nutrient);
      continue;
    }
    const risePercent = getDailyIntakePercent(nutrient.id, toAmount - fromAmount);
    if (risePercent !== null && risePercent > largestRisePercent) {
      largestRisePercent = risePercent;
      largestRise = { nutrient, fromAmount, toAmount, isSlight: risePercent < SLIGHT_RISE_PERCENT };
    }
  }
  return { largestRise, unmeasuredNutrients };
}

/** Returns similar everyday foods that are at least 10% better for `goal`, best first. */
export async function loadSwaps(source: ColumnSource, food: Food, goal: SwapGoal): Promise<Swap[]> {
  const monitoredNutrients = source
    .nutrients()
    .filter(({ id }) => MONITORED_IDS.includes(id) && id !== goal.nutrientId);
  const [{ amounts, traceIndexes }, monitoredColumns] = await Promise.all([
    source.loadColumn(goal.nutrientId),
    Promise.all(
      monitoredNutrients.map(async (nutrient) => ({
        nutrient,
        amounts: (await source.loadColumn(nutrient.id)).amounts,
      }))
    ),
  ]);

  const sign = goal.direction === 'more' ? 1 : -1;
  const getImprovement = (other: Food): number =>
    sign * (amounts[other.index] - amounts[food.index]);
  const candidates = source
    .listFoods()
    .filter((other) => isSimilarFood(food, other) && getImprovement(other) > 0)
    .filter(({ index }) =>
      isSignificant(computeDifferencePercent(amounts[index], amounts[food.index]))
    )
    .sort((first, second) => getImprovement(second) - getImprovement(first));

  return limitForms(food, candidates)
    .slice(0, MAX_SWAP_COUNT)
    .map((other) => ({
      food: other,
      amount: amounts[other.index],
      isTrace: traceIndexes.has(other.index),
      ...compareMonitoredNutrients(food, other, monitoredColumns),
    }));
}
