import type { ReactNode } from 'react';

import { TextButton } from '@/lib/components/ui/TextButton';

import { NEW_FOOD_ID } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function CopyFoodButton({ foodId }: { foodId: string }): ReactNode {
  const { openFoodEditor } = useAppNavigation();
  return (
    <TextButton
      text="Copy to My foods"
      icon="copy-outline"
      onPress={() => openFoodEditor(NEW_FOOD_ID, { copy: foodId })}
    />
  );
}
