import type { Food } from '@/lib/nutrition/food';
import { joinMarks, type FoodMark } from '@/lib/nutrition/person/restrictions';
import { formatQuantity, type Quantity } from '@/lib/nutrition/quantity';

import type { TextSegment } from '../ui/TextSegments';

export interface ResultRowProps {
  food: Food;
  /** Per 100 g. */
  energy: Quantity | null;
  badge: string | null;
  marks: readonly FoodMark[];
  isFavourite: boolean;
  showsLocalName: boolean;
  disabled: boolean;
  testID: string;
  splitText: (text: string) => TextSegment[];
  onPress: () => void;
}

export function getResultLabel({
  food,
  energy,
  isFavourite,
  badge,
  marks,
}: ResultRowProps): string {
  const energyText = energy && `${formatQuantity(energy)} per 100 g`;
  return [food.name, energyText, isFavourite && 'Favourite', badge, joinMarks(marks)]
    .filter(Boolean)
    .join(', ');
}
