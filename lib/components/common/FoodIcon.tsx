import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { Food } from '@/lib/nutrition/food';

import { getFoodIconName } from './getFoodIconName';
import { IconTile } from './IconTile';

interface Props {
  food: Food;
  size?: number;
  style?: StyleProp<TextStyle>;
}

export function FoodIcon({ food, size, style }: Props): ReactNode {
  return <IconTile name={getFoodIconName(food)} group={food.group} size={size} style={style} />;
}
