import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import { useFoodProfile } from '@/hooks/useFoodProfile';
import { useLinkParams } from '@/hooks/useLinkParams';
import { usePerson } from '@/hooks/usePerson';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { parseId } from '@/lib/nutrition/linkParams';
import { parseStageParam } from '@/lib/nutrition/person/standards/lifeStages';

import { FoodDetail } from './FoodDetail';
import { FoodTitleBar } from './FoodTitleBar';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import type { StackParamList } from '../navigation/routes';

export function FoodScreen({ route }: NativeStackScreenProps<StackParamList, 'Food'>): ReactNode {
  const { stage } = useLinkParams();
  const person = usePerson(stage ? parseStageParam(stage) : null);
  const food = useFoodProfile(parseId(route.params.foodId), person);
  const detailKey = `${food?.id} ${person.servingScale}`;
  const [scrolledKey, setScrolledKey] = useState<string | null>(null);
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
      {/* It stays mounted while the food loads, so that a press on Back is not lost. */}
      <FoodTitleBar food={food} showsFoodTitle={scrolledKey === detailKey} />
      {food && (
        <FoodDetail
          key={detailKey}
          food={food}
          person={person}
          onChangeIsScrolled={(isScrolled) => setScrolledKey(isScrolled ? detailKey : null)}
        />
      )}
    </ScreenFrame>
  );
}
