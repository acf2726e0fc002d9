import { readValue, type ColumnSource } from '../column';
import { getDailyIntakePercent } from '../dailyValues';
import type { Food } from '../food';
import type { Nutrient } from '../nutrient';

const SLIGHT_RISE_PERCENT = 2;
const MONITORED_IDS = ['sodium', 'potassium', 'phosphorus', 'saturated-fat', 'sugars'];

/** Amounts are per 100 g. */
export interface NutrientRise {
  nutrient: Nutrient;
  fromAmount: number;
  toAmount: number;
  /** Too small a share of a day's intake to matter. */
  isSlight: boolean;
}

export interface SwapTradeOff {
  /** The monitored nutrient that rises by the largest share of a day's intake. */
  largestRise: NutrientRise | null;
  /** Monitored nutrients that cannot be compared, because either food lacks a value. */
  unmeasuredNutrients: Nutrient[];
}

interface MonitoredColumn {
  nutrient: Nutrient;
  amounts: Float64Array;
}

export function loadMonitoredColumns(
  source: ColumnSource,
  goalNutrientId: string
): Promise<MonitoredColumn[]> {
  const nutrients = source
    .nutrients()
    .filter(({ id }) => MONITORED_IDS.includes(id) && id !== goalNutrientId);
  return Promise.all(
    nutrients.map(async (nutrient) => ({
      nutrient,
      amounts: (await source.loadColumn(nutrient.id)).amounts,
    }))
  );
}

export function computeTradeOff(
  food: Food,
  other: Food,
  columns: readonly MonitoredColumn[]
): SwapTradeOff {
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
