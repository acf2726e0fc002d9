import type { Basis } from '../../basis';
import { getBasisField } from '../../basisColumn';
import { selectByField } from '../../foodField';
import type { FoodIndexes } from '../../foodIndexes';
import type { FoodList } from '../../foodList';
import type { Exclusion } from '../metric';

const EXCLUSION_TEXTS = {
  dry: {
    summary: 'without a dry weight',
    explanation:
      'These foods are almost all water, or their water was not measured, so they have no dry-matter value.',
  },
  kcal: {
    summary: 'without calories',
    explanation: 'These foods have no energy, so no amount of them makes 100 kcal.',
  },
};

function canExclude(basis: Basis): basis is keyof typeof EXCLUSION_TEXTS {
  return basis in EXCLUSION_TEXTS;
}

/** Returns null for a basis that every food has. */
export function createBasisExclusion(foods: FoodList, basis: Basis): Exclusion | null {
  if (!canExclude(basis)) return null;
  const field = getBasisField(foods, basis);
  const basisAmounts = field.listValues();
  const codes = field.listCodes();
  return {
    ...EXCLUSION_TEXTS[basis],
    appliesTo: (index) => Number.isNaN(basisAmounts[codes[index]]),
  };
}

/** Keeps those of `foodIndexes` that `basis` does not exclude. */
export function selectByBasis(
  foods: FoodList,
  foodIndexes: FoodIndexes,
  basis: Basis
): FoodIndexes {
  if (!canExclude(basis)) return foodIndexes;
  return selectByField(foodIndexes, getBasisField(foods, basis), (amount) => !Number.isNaN(amount));
}
