import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useFoodProfile } from '@/hooks/useFoodProfile';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { parseId } from '@/lib/nutrition/linkParams';

import { FoodDetail } from './FoodDetail';
import { FoodTitleBar } from './FoodTitleBar';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import type { StackParamList } from '../navigation/routes';

export function FoodScreen({ route }: NativeStackScreenProps<StackParamList, 'Food'>): ReactNode {
  const food = useFoodProfile(parseId(route.params.foodId));
  if (food === null) {
    return (
      <NotFoundScreen
        title="Food not found"
        message="This food is not in the installed food data."
        tab="Search"
      />
    );
  }
  return (
    <ScreenFrame hasBottomInset>
      {food ? <FoodDetail key={food.id} food={food} /> : <FoodTitleBar />}
    </ScreenFrame>
  );
}
