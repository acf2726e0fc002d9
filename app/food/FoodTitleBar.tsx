import type { ReactNode } from 'react';

import { IconButton } from '@/lib/components/ui/IconButton';
import { TitleBar } from '@/lib/components/ui/TitleBar';
import type { Food } from '@/lib/nutrition/food';
import { setFavourite, useUserDataStore } from '@/lib/state/userDataStore';

import { useAppNavigation } from '../navigation/useAppNavigation';

interface Props {
  /** Undefined while loading. */
  food?: Food;
  showsFoodTitle?: boolean;
}

export function FoodTitleBar({ food, showsFoodTitle }: Props): ReactNode {
  const { goBack } = useAppNavigation();
  const isFavourite = useUserDataStore((data) =>
    data.favourites.some((favourite) => favourite.foodId === food?.id)
  );
  return (
    <TitleBar title={food && showsFoodTitle ? food.title : 'Food detail'} onBack={goBack}>
      {food && (
        <IconButton
          testID="favourite"
          icon={isFavourite ? 'star' : 'star-outline'}
          tone={isFavourite ? 'accent' : 'body'}
          label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
          onPress={() => setFavourite(food.id, !isFavourite)}
        />
      )}
    </TitleBar>
  );
}
