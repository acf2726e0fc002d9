import { createBasisConverter, type Basis } from '../../basis';
import type { FoodList } from '../../foodList';
import type { Exclusion } from '../metric';

const EXCLUSION_TEXTS: Partial<Record<Basis, Omit<Exclusion, 'appliesTo'>>> = {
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

/** Returns null for a basis that every food has. */
export function createBasisExclusion(foods: FoodList, basis: Basis): Exclusion | null {
  const texts = EXCLUSION_TEXTS[basis];
  if (!texts) return null;
  const convertAmount = createBasisConverter(foods, 'g', basis);
  return { ...texts, appliesTo: (index) => Number.isNaN(convertAmount(1, index)) };
}
