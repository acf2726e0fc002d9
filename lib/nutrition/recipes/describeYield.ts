import { getTotalGrams } from './recipe';
import type { ResolvedRecipe } from './resolveRecipe';
import { formatCount, formatNumber } from '../numbers';
import { createEnergyQuantity, formatQuantity, scaleQuantity } from '../quantity';
import type { EnergyUnit } from '../units';

const WEIGHT_DIGITS = 4;

/** Returns text such as "Makes 280 g cooked, with 365 kcal in all: 2 servings of 140 g." */
export function describeYield({ recipe, profile }: ResolvedRecipe, energyUnit: EnergyUnit): string {
  const totalGrams = getTotalGrams(recipe);
  const energy = profile.values.get('energy');
  const totalEnergy = energy && {
    ...scaleQuantity(createEnergyQuantity(energy.amount, energyUnit), totalGrams),
    isLowerBound: energy.isLowerBound,
  };
  const parts = [
    `Makes ${formatNumber(totalGrams, WEIGHT_DIGITS)} g`,
    recipe.cookedGrams !== null && ' cooked',
    totalEnergy && `, with ${formatQuantity(totalEnergy)} in all`,
    recipe.servingCount !== 1 &&
      `: ${formatCount(recipe.servingCount, 'serving')} of ${formatNumber(profile.serving.grams, WEIGHT_DIGITS)} g`,
  ];
  return `${parts.filter(Boolean).join('')}.`;
}
