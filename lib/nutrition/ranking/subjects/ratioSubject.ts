import { computeQuantile } from '../../computeQuantile';
import type { LoadedColumns } from '../../loadedColumns';
import { DERIVED_DIGITS } from '../../numbers';
import type { Nutrient } from '../../nutrient';
import { getShortName, uncapitalizeName } from '../../nutrientNames';
import { createQuantity, formatQuantity, getDisplayUnit, RATIO_UNIT } from '../../quantity';
import { convertEnergy, type EnergyUnit } from '../../units';
import { getAmountColumn, type AmountColumn } from '../amountColumn';
import type { Metric } from '../metric';
import { findNamedRatio } from '../namedRatios';
import type { RankingSubject, SubjectContext } from '../rankingSubject';

/** A denominator must reach this quantile of its nutrient's positive values in the catalog. */
const MIN_DENOMINATOR_QUANTILE = 0.25;

function getRatioUnit(numerator: Nutrient, denominator: Nutrient, energyUnit: EnergyUnit): string {
  if (numerator.unit === denominator.unit) return RATIO_UNIT;
  return [numerator, denominator]
    .map((nutrient) => getDisplayUnit(nutrient.unit, 'eaten', energyUnit))
    .join(' per ');
}

function getDisplayFactor({ unit }: Nutrient, energyUnit: EnergyUnit): number {
  return unit === 'kcal' ? convertEnergy(1, energyUnit) : 1;
}

function describeThresholdRule(denominator: Nutrient): string {
  const name = uncapitalizeName(getShortName(denominator));
  return `With very little ${name}, rounding would decide the ratio. So a food is ranked only if its amount in 100 g reaches the lower quartile of all the foods that have any.`;
}

/** A row's two amounts divide to its ratio only if both stay in the nutrients' own units. */
function disableUnitScaling(column: AmountColumn): AmountColumn {
  return {
    ...column,
    getQuantity: (index) => ({ ...column.getQuantity(index), hasFixedUnit: true }),
  };
}

const thresholdsByAmounts = new WeakMap<Float64Array, number>();

/** The quantile takes a sort, so it is cached for as long as the column is. */
function getThreshold(denominators: Float64Array): number {
  let threshold = thresholdsByAmounts.get(denominators);
  if (threshold === undefined) {
    const positiveAmounts = denominators.filter((amount) => amount > 0);
    threshold = computeQuantile(positiveAmounts, MIN_DENOMINATOR_QUANTILE);
    thresholdsByAmounts.set(denominators, threshold);
  }
  return threshold;
}

function evaluateRatio(
  source: LoadedColumns,
  numerator: Nutrient,
  denominator: Nutrient,
  energyUnit: EnergyUnit
): Metric {
  const columns = [numerator, denominator].map((nutrient) =>
    getAmountColumn(source, nutrient, 'eaten', energyUnit)
  );
  const [numerators, denominators] = columns.map((column) => column.amounts);
  const threshold = getThreshold(denominators);
  const thresholdText = formatQuantity({
    ...createQuantity(threshold, denominator, 'eaten', energyUnit),
    significantDigits: DERIVED_DIGITS,
    hasFixedUnit: true,
  });
  const unit = getRatioUnit(numerator, denominator, energyUnit);
  const factor =
    getDisplayFactor(numerator, energyUnit) / getDisplayFactor(denominator, energyUnit);
  const values = denominators.map((amount, index) =>
    amount >= threshold ? (factor * numerators[index]) / amount : NaN
  );

  return {
    values,
    inputColumns: columns.map(disableUnitScaling),
    requiredInputs: columns.map(({ nutrient, amounts, lowerBounds }) => ({
      name: getShortName(nutrient),
      amounts,
      lowerBounds,
    })),
    exclusion: {
      summary: `left out: under ${thresholdText} of ${uncapitalizeName(getShortName(denominator))}`,
      explanation: describeThresholdRule(denominator),
      appliesTo: (index) =>
        Number.isNaN(values[index]) && !Number.isNaN(numerators[index] + denominators[index]),
    },
    getQuantity: (index) => ({
      value: values[index],
      unit,
      significantDigits: DERIVED_DIGITS,
      isTrace: columns[0].traceIndexes.has(index),
    }),
  };
}

function getRatioName(numerator: Nutrient, denominator: Nutrient): string {
  return `${getShortName(numerator)} : ${uncapitalizeName(getShortName(denominator))}`;
}

export function createRatioSubject(
  numerator: Nutrient,
  denominator: Nutrient,
  { energyUnit }: SubjectContext
): RankingSubject {
  const [numeratorName, denominatorName] = [numerator, denominator].map((nutrient) =>
    uncapitalizeName(nutrient.name)
  );
  return {
    name: getRatioName(numerator, denominator),
    valueName: 'Ratio',
    unit: getRatioUnit(numerator, denominator, energyUnit),
    bases: [],
    basis: null,
    basisText: `per ${getDisplayUnit(denominator.unit, 'eaten', energyUnit)} of ${denominatorName}`,
    basisNote: 'A ratio of amounts per 100 g',
    inputIds: [numerator.id, denominator.id],
    summary:
      findNamedRatio(numerator.id, denominator.id)?.summary ??
      `How much ${numeratorName} comes with a food’s ${denominatorName}.`,
    method: [
      'A ratio is the same in any amount of a food, and it needs both values.',
      describeThresholdRule(denominator),
    ],
    inverseTarget: { kind: 'ratio', id: denominator.id, perId: numerator.id },
    columnIds: [numerator.id, denominator.id],
    evaluateMetric: (columns) => evaluateRatio(columns, numerator, denominator, energyUnit),
  };
}
