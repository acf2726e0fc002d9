import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFoodStanding } from '@/hooks/useFoodStanding';
import { FoodIcon } from '@/lib/components/common/FoodIcon';
import { AppText } from '@/lib/components/ui/AppText';
import { FooterBar } from '@/lib/components/ui/FooterBar';
import { PendingContent } from '@/lib/components/ui/PendingContent';
import { TextButton } from '@/lib/components/ui/TextButton';
import { useAnnouncement } from '@/lib/components/ui/useAnnouncement';
import type { Food } from '@/lib/nutrition/food';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import type { ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useLayout } from '@/lib/theme/useLayout';

interface Props {
  food: Food;
  result: RankingResult;
  isPending: boolean;
  onLocate: () => void;
  onChange: (update: ViewUpdate) => void;
}

/** Says where one food stands in the ranking above it, or what keeps it out. */
export function StandingBar({ food, result, isPending, onLocate, onChange }: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  const { data: standing, isPending: isStandingPending } = useFoodStanding(result, food);
  useAnnouncement(standing?.text);
  if (!standing) return null;
  const { text, isListed, revealingView } = standing;
  return (
    <FooterBar>
      <PendingContent
        isPending={isPending || isStandingPending}
        style={isSingleColumn ? null : layoutStyles.row}
      >
        {!isSingleColumn && <FoodIcon food={food} />}
        <View testID="food-standing" style={!isSingleColumn && layoutStyles.fill}>
          <AppText variant="name" tone="strong" numberOfLines={isSingleColumn ? undefined : 1}>
            {food.title}
          </AppText>
          <AppText variant="small" aria-live="polite">
            {text}
          </AppText>
        </View>
        {isListed && <TextButton text="Go to it" icon="locate" onPress={onLocate} />}
        {revealingView && (
          <TextButton text="Show it" icon="eye-outline" onPress={() => onChange(revealingView)} />
        )}
      </PendingContent>
    </FooterBar>
  );
}
