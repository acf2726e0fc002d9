import type { ColumnSource } from '../column';
import { FOOD_GROUPS, type Food, type FoodGroup } from '../food';
import type { FoodList } from '../foodList';
import { findCachedColumns, loadColumns, type LoadedColumns } from '../loadedColumns';
import { createAxisScale, type AxisScale } from './axisScale';
import { findParetoFront } from './findParetoFront';
import type { Metric } from '../ranking/metric';
import { listOmissions, type Omission } from '../ranking/omissions';
import type { RankingResult } from '../ranking/rankingResult';
import { listMetricColumnIds, type RankingSubject } from '../ranking/rankingSubject';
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

function createScatterPlot(columns: LoadedColumns, result: RankingResult): ScatterPlot {
  const { ranking, subject } = result;
  const { foods, metric, order, firstPosition, partialPosition } = ranking;
  const secondAxis = resolveSecondAxis(result);
  const rankedIndexes = ranking.listFoodIndexes().slice(firstPosition);
  const secondMetric = secondAxis.subject.evaluateMetric(
    columns,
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

function listColumnIds(source: ColumnSource, result: RankingResult): string[] {
  return listMetricColumnIds(source, resolveSecondAxis(result).subject);
}

export async function loadScatterPlot(
  source: ColumnSource,
  result: RankingResult
): Promise<ScatterPlot> {
  return createScatterPlot(await loadColumns(source, listColumnIds(source, result)), result);
}

/** Computes the result of `loadScatterPlot` synchronously, if the second axis's columns are cached. */
export function createCachedScatterPlot(
  source: ColumnSource,
  result: RankingResult
): ScatterPlot | undefined {
  const columns = findCachedColumns(source, listColumnIds(source, result));
  return columns && createScatterPlot(columns, result);
}

export function isPlotted(plot: ScatterPlot, food: Food): boolean {
  return !Number.isNaN(plot.x.fractions[food.index]);
}

export function listPlottedGroups({ foods, foodIndexes }: ScatterPlot): FoodGroup[] {
  const field = foods.getField('group');
  const [values, codes] = [field.listValues(), field.listCodes()];
  return FOOD_GROUPS.filter((group) => foodIndexes.some((index) => values[codes[index]] === group));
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
