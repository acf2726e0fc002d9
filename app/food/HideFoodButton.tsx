import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenAction } from '@/hooks/useAsyncAction';
import { useHiddenFoods } from '@/hooks/useHiddenFoods';
import { TextButton } from '@/lib/components/ui/TextButton';
import type { Food } from '@/lib/nutrition/food';
import { hideFood, unhideFood } from '@/lib/state/profileActions';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';

export function HideFoodButton({ food }: { food: Food }): ReactNode {
  const runAction = useScreenAction(describeWriteFailure);
  const records = useHiddenFoods()
    .filter((entry) => entry.food?.genericId === food.genericId)
    .map((entry) => entry.record);
  const isHidden = records.length > 0;
  return (
    <View style={layoutStyles.row}>
      <TextButton
        text={isHidden ? 'Show this food again' : 'Hide this food'}
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        onPress={() =>
          runAction(() => (isHidden ? unhideFood(records, food.title) : hideFood(food)))
        }
      />
    </View>
  );
}
