import type { ReactNode } from 'react';

import type { CompositionPart } from '@/lib/nutrition/detail/composition';
import type { Food } from '@/lib/nutrition/food';
import { sumValues } from '@/lib/nutrition/numbers';
import { createEnergyQuantity, formatQuantity } from '@/lib/nutrition/quantity';
import type { EnergyUnit } from '@/lib/nutrition/units';

import { CompositionBar } from '../common/CompositionBar';
import { FoodCard } from '../common/FoodCard';
import { FoodLine } from '../common/FoodLine';
import type { TextSegment } from '../ui/HighlightedText';

interface Props {
  food: Food;
  macros: readonly CompositionPart[];
  sourceLabel: string | null;
  energyUnit: EnergyUnit;
  /** Greys out the food that fills the other Compare slot. */
  isAlreadyChosen: boolean;
  splitText: (text: string) => TextSegment[];
  onSelect: (food: Food) => void;
}

export function FoodResult({
  food,
  macros,
  sourceLabel,
  energyUnit,
  isAlreadyChosen,
  splitText,
  onSelect,
}: Props): ReactNode {
  const energy =
    food.energyKcal === null ? null : createEnergyQuantity(food.energyKcal, energyUnit);
  const measuredGrams = macros.map(({ grams }) => grams).filter((grams) => grams !== null);
  const badge = isAlreadyChosen ? 'Already chosen' : sourceLabel;
  const labelParts = [food.name, energy && `${formatQuantity(energy)} per 100 g`, badge];
  return (
    <FoodCard
      label={labelParts.filter(Boolean).join(', ')}
      testID={`search-row-${food.id}`}
      disabled={isAlreadyChosen}
      onPress={() => onSelect(food)}
    >
      <FoodLine food={food} quantity={energy} badge={badge} splitText={splitText} />
      <CompositionBar parts={macros} totalGrams={sumValues(measuredGrams)} />
    </FoodCard>
  );
}
