import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useFoodProfile } from '@/hooks/useFoodProfile';
import { IconButton } from '@/lib/components/ui/IconButton';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { TitleBar } from '@/lib/components/ui/TitleBar';
import { parseId } from '@/lib/nutrition/linkParams';
import { setFavourite, useUserDataStore } from '@/lib/state/userDataStore';

import { FoodDetail } from './FoodDetail';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import type { StackParamList } from '../navigation/routes';

export function FoodScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackParamList, 'Food'>): ReactNode {
  const foodId = parseId(route.params.foodId);
  const food = useFoodProfile(foodId);
  const isFavourite = useUserDataStore((data) =>
    data.favourites.some((favourite) => favourite.foodId === foodId)
  );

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
      <TitleBar title="Food detail" onBack={navigation.goBack}>
        {food && (
          <IconButton
            testID="favourite"
            icon={isFavourite ? 'star' : 'star-outline'}
            tone={isFavourite ? 'accent' : 'body'}
            label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
            onPress={() => setFavourite(foodId, !isFavourite)}
          />
        )}
      </TitleBar>
      {food && (
        <FoodDetail
          key={food.id}
          food={food}
          onChangePortion={({ grams, label }) =>
            navigation.setParams({ grams: String(grams), measure: label ?? undefined })
          }
        />
      )}
    </ScreenFrame>
  );
}
