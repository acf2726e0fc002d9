import { createBasisExclusion } from './basisExclusion';
import { loadDailyShareReader } from './dailyShareReader';
import {
  describeBasis,
  describeBasisOfUnit,
  getAllowedBasis,
  listAllowedBases,
  type Basis,
} from '../../basis';
import { readBoundedAmount, type ColumnSource } from '../../column';
import type { DailyShare } from '../../dailyShare';
import { isAtLeast } from '../../numbers';
import type { Nutrient } from '../../nutrient';
import { getShortName, uncapitalizeName } from '../../nutrientNames';
import { NUTRIENT_ROLES } from '../../nutrientRoles';
import { getDisplayUnit } from '../../quantity';
import { loadAmountColumn } from '../amountColumn';
import type { Metric, MetricEvaluator } from '../metric';
import type { RankingSubject, SubjectContext } from '../rankingSubject';

/** The FDA's guide to labels calls a serving with less than this share of the day low. */
const USEFUL_SHARE_PERCENT = 5;

function isAmountEaten(basis: Basis): boolean {
  return basis === 'eaten' || basis === 'serving';
}

async function loadNutrientMetric(
  source: ColumnSource,
  nutrient: Nutrient,
  basis: Basis,
  { energyUnit, person }: SubjectContext
): Promise<MetricEvaluator> {
  const { foods } = source;
  const [column, readDailyShare] = await Promise.all([
    loadAmountColumn(source, nutrient, basis, energyUnit),
    loadDailyShareReader(source, nutrient.id, person.targets),
  ]);
  const basisExclusion = createBasisExclusion(foods, basis);

  function getServingShare(foodIndex: number): DailyShare | null {
    return readDailyShare(foodIndex, foods.readField('serving', foodIndex).grams);
  }

  function isPoorSource(foodIndex: number): boolean {
    const share = getServingShare(foodIndex);
    return share !== null && !share.isCeiling && !isAtLeast(share.percent, USEFUL_SHARE_PERCENT);
  }

  const metric: Metric = {
    values: column.values,
    valueColumn: column,
    requiredInputs: [
      { name: getShortName(nutrient), amounts: column.amounts, lowerBounds: column.lowerBounds },
    ],
    // An unmeasured food is counted as such on every basis.
    exclusion: basisExclusion && {
      ...basisExclusion,
      appliesTo: (index) =>
        readBoundedAmount(column, index) !== undefined && basisExclusion.appliesTo(index),
    },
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
  return (_, order) => (order === 'desc' ? { ...metric, values: column.minimumValues } : metric);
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
    loadMetric: (source) => loadNutrientMetric(source, nutrient, basis, context),
  };
}
