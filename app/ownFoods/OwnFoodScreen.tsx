import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';

import { useInitialLabel } from '@/hooks/useInitialLabel';
import { useLinkParams } from '@/hooks/useLinkParams';
import { formatOwnFoodId } from '@/lib/nutrition/own/ownTable';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { FoodEditor } from './FoodEditor';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { NEW_FOOD_ID, type StackParamList } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function OwnFoodScreen({
  route,
}: NativeStackScreenProps<StackParamList, 'OwnFood'>): ReactNode {
  const { leaveFood } = useAppNavigation();
  const { name = '', copy } = useLinkParams();
  const isNew = route.params.recordId === NEW_FOOD_ID;
  const [id] = useState(() => (isNew ? randomUUID() : route.params.recordId));
  const foodId = formatOwnFoodId(id);
  const initialLabel = useInitialLabel({ originalId: isNew ? copy : foodId, isNew, name });

  const isStored = useUserDataStore((data) => data.ownFoods.some((food) => food.id === id));
  const [wasStored] = useState(isStored);
  const isDeleted = wasStored && !isStored;
  useEffect(() => {
    if (isDeleted) leaveFood(foodId);
  }, [isDeleted, foodId, leaveFood]);

  if (isDeleted || initialLabel === undefined) return null;
  if (initialLabel === null || !(isNew || isStored)) {
    return (
      <NotFoundScreen
        title="Food not found"
        message="This food is not on this device."
        tab="Search"
      />
    );
  }
  return <FoodEditor id={id} isNew={isNew} {...initialLabel} />;
}
