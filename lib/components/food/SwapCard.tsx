import type { ReactNode } from 'react';

import { describeIncrease } from '@/lib/nutrition/compare/difference';
import { describeDailyShare } from '@/lib/nutrition/dailyShare';
import type { PersonalSwap } from '@/lib/nutrition/detail/personalSwaps';
import type { Swap } from '@/lib/nutrition/detail/swaps';
import type { NutrientRise } from '@/lib/nutrition/detail/swapTradeOff';
import { DERIVED_DIGITS, formatNumber } from '@/lib/nutrition/numbers';
import type { Nutrient } from '@/lib/nutrition/nutrient';
import { joinNames, uncapitalizeName } from '@/lib/nutrition/nutrientNames';
import { joinMarks } from '@/lib/nutrition/person/restrictions';
import { createQuantity, formatQuantity, formatQuantityPair } from '@/lib/nutrition/quantity';
import { shortenQuantity } from '@/lib/nutrition/shortenQuantity';
import type { EnergyUnit } from '@/lib/nutrition/units';

import { FoodCard } from '../common/FoodCard';
import { FoodLine } from '../common/FoodLine';
import { MarkLine } from '../person/MarkLine';
import { Caption } from '../ui/Caption';

function describeRise({ nutrient, fromAmount, toAmount, isSlight }: NutrientRise): string {
  const name = uncapitalizeName(nutrient.name);
  const increase = isSlight
    ? `Slightly more ${name}`
    : `But ${describeIncrease(toAmount, fromAmount, name)}`;
  const [from, to] = [fromAmount, toAmount].map((amount) => ({
    ...createQuantity(amount, nutrient, 'eaten', 'kcal'),
    significantDigits: DERIVED_DIGITS,
  }));
  return `${increase} (${formatQuantityPair(from, to, ' → ')}).`;
}

function describeTradeOff({ largestRise, unmeasuredNutrients }: Swap): string {
  const rise = largestRise ? describeRise(largestRise) : 'No rise in the nutrients checked.';
  const names = unmeasuredNutrients.map((nutrient) => nutrient.name);
  return names.length === 0 ? rise : `${rise} Not measured: ${joinNames(names, 'and')}.`;
}

function describeChange(fromAmount: number, toAmount: number): string | null {
  if (fromAmount === 0 || toAmount === 0) return null;
  const ratio = toAmount / fromAmount;
  if (ratio >= 2) return `${formatNumber(ratio, 2)}× as much`;
  const percent = Math.min(99, Math.round(Math.abs(ratio - 1) * 100));
  return `${percent}% ${ratio > 1 ? 'more' : 'less'}`;
}

interface Props {
  swap: PersonalSwap;
  nutrient: Nutrient;
  sourceLabel: string | null;
  energyUnit: EnergyUnit;
  onPress: () => void;
}

export function SwapCard({ swap, nutrient, sourceLabel, energyUnit, onPress }: Props): ReactNode {
  const quantity = createQuantity(swap.amount, nutrient, 'eaten', energyUnit, swap.isTrace);
  const tradeOff = describeTradeOff(swap);
  const shareText = swap.dailyShare && describeDailyShare(swap.dailyShare);
  const facts = [formatQuantity(quantity), shareText, joinMarks(swap.marks)].filter(Boolean);
  return (
    <FoodCard
      label={`Compare with ${swap.food.name}, ${facts.join(', ')}. ${tradeOff}`}
      testID={`swap-row-${swap.food.id}`}
      onPress={onPress}
    >
      <FoodLine
        food={swap.food}
        quantity={shortenQuantity(quantity)}
        quantityNote={describeChange(swap.originalAmount, swap.amount)}
        note={shareText}
        badge={sourceLabel}
      />
      <MarkLine marks={swap.marks} />
      <Caption tone={swap.largestRise?.isSlight === false ? 'caution' : 'muted'}>
        {tradeOff}
      </Caption>
    </FoodCard>
  );
}
