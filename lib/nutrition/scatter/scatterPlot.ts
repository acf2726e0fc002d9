import type { ColumnSource } from '../column';
import type { Food } from '../food';
import type { FoodList } from '../foodList';
import { createAxisScale, type AxisScale } from './axisScale';
import { findParetoFront } from './findParetoFront';
import type { Metric } from '../ranking/metric';
import { listOmissions, type Omission } from '../ranking/omissions';
import type { RankingResult } from '../ranking/rankingResult';
import { loadMetric, type RankingSubject } from '../ranking/rankingSubject';
import type { SortOrder } from '../ranking/rankingView';
import { convertEnergy } from '../units';
import { resolveSecondAxis } from './secondAxis';

export interface PlotAxis {
  subject: RankingSubject;
  metric: Metric;
  /** "desc" if more is better. */
  order: SortOrder;
  scale: AxisScale;
  /** Each plotted food's place along the axis, from 0 to 1. Indexed by `Food.index`. */
  fractions: Float64Array;
}

/** A ranking's foods, with the ranked value on `y` and a second nutrient on `x`. */
export interface ScatterPlot {
  /** The whole catalog, with the person's servings. */
  foods: FoodList;
  /** The plotted foods, in the ranking's order. */
  foodIndexes: readonly number[];
  /** The Pareto front, in the ranking's order. */
  frontIndexes: readonly number[];
  x: PlotAxis;
  y: PlotAxis;
  /** The ranked foods that have no value on `x`. */
  omissions: readonly Omission[];
  getWarnings(foodIndex: number): string[];
}

function createAxis(
  { subject, metric, order }: Pick<PlotAxis, 'subject' | 'metric' | 'order'>,
  foodIndexes: readonly number[]
): PlotAxis {
  // A metric holds energy in kcal, whichever unit is displayed.
  const factor = subject.unit === 'kJ' ? convertEnergy(1, 'kJ') : 1;
  const values = new Float64Array(foodIndexes.length);
  for (let position = 0; position < values.length; position++) {
    values[position] = factor * metric.values[foodIndexes[position]];
  }
  const scale = createAxisScale(values);
  const fractions = new Float64Array(metric.values.length).fill(NaN);
  for (let position = 0; position < values.length; position++) {
    fractions[foodIndexes[position]] = scale.getFraction(values[position]);
  }
  return { subject, metric, order, scale, fractions };
}

export async function loadScatterPlot(
  source: ColumnSource,
  result: RankingResult
): Promise<ScatterPlot> {
  const { ranking, subject } = result;
  const { foods, metric, order, firstPosition, partialPosition } = ranking;
  const secondAxis = resolveSecondAxis(result);
  const rankedIndexes = ranking.listFoodIndexes().slice(firstPosition);
  const secondMetric = await loadMetric(
    source,
    secondAxis.subject,
    new Int32Array(rankedIndexes),
    secondAxis.order
  );

  const hasSecondValue = (index: number): boolean => !Number.isNaN(secondMetric.values[index]);
  const foodIndexes = rankedIndexes.filter(hasSecondValue);
  const omittedIndexes = rankedIndexes.filter((index) => !hasSecondValue(index));
  // Foods in a separate partial-data list take no medals, and no place on the front either.
  const candidateIndexes =
    partialPosition === null
      ? foodIndexes
      : ranking.listFoodIndexes().slice(firstPosition, partialPosition).filter(hasSecondValue);

  return {
    foods,
    foodIndexes,
    frontIndexes: findParetoFront(
      candidateIndexes,
      metric.values,
      secondMetric.values,
      secondAxis.order
    ),
    x: createAxis({ ...secondAxis, metric: secondMetric }, foodIndexes),
    y: createAxis({ subject, metric, order }, foodIndexes),
    omissions: listOmissions(
      foods,
      new Int32Array(omittedIndexes),
      secondMetric.requiredInputs,
      secondMetric.exclusion
    ),
    getWarnings: ranking.getWarnings,
  };
}

export function isPlotted(plot: ScatterPlot, food: Food): boolean {
  return !Number.isNaN(plot.x.fractions[food.index]);
}

/** Lists the foods that are plotted at the same point as `food`, including it. */
export function listCoincidentFoods({ foods, foodIndexes, x, y }: ScatterPlot, food: Food): Food[] {
  return foodIndexes
    .filter(
      (index) =>
        x.fractions[index] === x.fractions[food.index] &&
        y.fractions[index] === y.fractions[food.index]
    )
    .map((index) => foods.get(index));
}
