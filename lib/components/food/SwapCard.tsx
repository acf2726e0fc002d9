import type { ReactNode } from 'react';

import { joinWithAnd } from '@/lib/nutrition/compare/biggestDifferences';
import { describeIncrease } from '@/lib/nutrition/compare/difference';
import type { NutrientRise, Swap } from '@/lib/nutrition/detail/swaps';
import type { Nutrient } from '@/lib/nutrition/nutrient';
import { uncapitalizeName } from '@/lib/nutrition/nutrientNames';
import { createQuantity, formatQuantity, formatQuantityPair } from '@/lib/nutrition/quantity';
import type { EnergyUnit } from '@/lib/nutrition/units';

import { FoodCard } from '../common/FoodCard';
import { FoodLine } from '../common/FoodLine';
import { Caption } from '../ui/Caption';

function describeRise({ nutrient, fromAmount, toAmount, isSlight }: NutrientRise): string {
  const name = uncapitalizeName(nutrient.name);
  const increase = isSlight
    ? `Slightly more ${name}`
    : `But ${describeIncrease(toAmount, fromAmount, name)}`;
  const from = createQuantity(fromAmount, nutrient, 'eaten', 'kcal');
  const to = createQuantity(toAmount, nutrient, 'eaten', 'kcal');
  return `${increase} (${formatQuantityPair(from, to, ' → ')}).`;
}

function describeTradeOff({ largestRise, unmeasuredNutrients }: Swap): string {
  const rise = largestRise ? describeRise(largestRise) : 'No rise in the nutrients checked.';
  const names = unmeasuredNutrients.map((nutrient) => uncapitalizeName(nutrient.name));
  return names.length === 0 ? rise : `${rise} Not measured: ${joinWithAnd(names)}.`;
}

interface Props {
  swap: Swap;
  nutrient: Nutrient;
  sourceLabel: string | null;
  energyUnit: EnergyUnit;
  onPress: () => void;
}

export function SwapCard({ swap, nutrient, sourceLabel, energyUnit, onPress }: Props): ReactNode {
  const quantity = createQuantity(swap.amount, nutrient, 'eaten', energyUnit, swap.isTrace);
  const tradeOff = describeTradeOff(swap);
  return (
    <FoodCard
      label={`Compare with ${swap.food.name}, ${formatQuantity(quantity)}. ${tradeOff}`}
      testID={`swap-row-${swap.food.id}`}
      onPress={onPress}
    >
      <FoodLine food={swap.food} quantity={quantity} badge={sourceLabel} />
      <Caption tone={swap.largestRise?.isSlight === false ? 'caution' : 'muted'}>
        {tradeOff}
      </Caption>
    </FoodCard>
  );
}
