import { createBasisExclusion } from './basisExclusion';
import { createDailyShareReader } from './dailyShareReader';
import {
  describeBasis,
  describeBasisOfUnit,
  getAllowedBasis,
  listAllowedBases,
  type Basis,
} from '../../basis';
import { getMinimumAmounts } from '../../column';
import { listDailyShareInputs, type DailyShare } from '../../dailyShare';
import type { FoodList } from '../../foodList';
import type { LoadedColumns } from '../../loadedColumns';
import { isAtLeast } from '../../numbers';
import type { Nutrient } from '../../nutrient';
import { getShortName, uncapitalizeName } from '../../nutrientNames';
import { NUTRIENT_ROLES } from '../../nutrientRoles';
import { getDisplayUnit } from '../../quantity';
import { getAmountColumn, type AmountColumn } from '../amountColumn';
import type { Exclusion, Metric } from '../metric';
import type { RankingSubject, SubjectContext } from '../rankingSubject';
import type { SortOrder } from '../rankingView';

/** The FDA's guide to labels calls a serving with less than this share of the day low. */
const USEFUL_SHARE_PERCENT = 5;

function isAmountEaten(basis: Basis): boolean {
  return basis === 'eaten' || basis === 'serving';
}

/** An unmeasured food is counted as such on every basis, so the exclusion does not apply to it. */
function createExclusion(foods: FoodList, column: AmountColumn): Exclusion | null {
  const exclusion = createBasisExclusion(foods, column.basis);
  if (!exclusion) return null;
  const amounts = getMinimumAmounts(column);
  return { ...exclusion, appliesTo: (index) => amounts[index] >= 0 && exclusion.appliesTo(index) };
}

function evaluateNutrient(
  columns: LoadedColumns,
  nutrient: Nutrient,
  basis: Basis,
  { energyUnit, person }: SubjectContext,
  order?: SortOrder
): Metric {
  const { foods } = columns;
  const column = getAmountColumn(columns, nutrient, basis, energyUnit);
  const readDailyShare = createDailyShareReader(columns, nutrient.id, person.targets);
  const readServing = foods.getField('serving').readValue;

  function getServingShare(foodIndex: number): DailyShare | null {
    return readDailyShare(foodIndex, readServing(foodIndex).grams);
  }

  function isPoorSource(foodIndex: number): boolean {
    const share = getServingShare(foodIndex);
    return share !== null && !share.isCeiling && !isAtLeast(share.percent, USEFUL_SHARE_PERCENT);
  }

  return {
    values: order === 'desc' ? column.minimumValues : column.values,
    valueColumn: column,
    requiredInputs: [
      { name: getShortName(nutrient), amounts: column.amounts, lowerBounds: column.lowerBounds },
    ],
    exclusion: createExclusion(foods, column),
    getQuantity: column.getQuantity,
    getServingShare,
    getDailyShare(index) {
      if (!isAmountEaten(basis)) return null;
      return basis === 'serving' ? getServingShare(index) : readDailyShare(index, 100);
    },
    getCaution(foodIndexes) {
      if (foodIndexes.length === 0 || !foodIndexes.every(isPoorSource)) return null;
      const name = uncapitalizeName(nutrient.name);
      return `None of these foods is a useful source of ${name}: no serving gives ${USEFUL_SHARE_PERCENT}% of your day.`;
    },
  };
}

export function createNutrientSubject(
  nutrient: Nutrient,
  selectedBasis: Basis,
  context: SubjectContext
): RankingSubject {
  const { energyUnit } = context;
  const basis = getAllowedBasis(nutrient.id, selectedBasis);
  const unit = getDisplayUnit(nutrient.unit, basis, energyUnit);
  return {
    name: nutrient.name,
    valueName: 'Amount',
    unit,
    bases: listAllowedBases(nutrient.id),
    basis,
    basisText:
      unit === '%'
        ? describeBasis(basis, energyUnit)
        : describeBasisOfUnit(basis, unit, energyUnit),
    inputIds: [nutrient.id],
    summary: NUTRIENT_ROLES.get(nutrient.id) ?? null,
    method: nutrient.derivation === null ? [] : [nutrient.derivation],
    dailyTarget: isAmountEaten(basis)
      ? context.person.targets.byNutrientId.get(nutrient.id)
      : undefined,
    columnIds: listDailyShareInputs(nutrient.id),
    evaluateMetric: (columns, _foodIndexes, order) =>
      evaluateNutrient(columns, nutrient, basis, context, order),
  };
}
