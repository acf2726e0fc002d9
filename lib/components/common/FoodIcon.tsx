import type { ReactNode } from 'react';

import type { Food } from '@/lib/nutrition/food';

import { getFoodIconName } from './getFoodIconName';
import { IconTile } from './IconTile';

export function FoodIcon({ food, size }: { food: Food; size?: number }): ReactNode {
  return <IconTile name={getFoodIconName(food)} group={food.group} size={size} />;
}
