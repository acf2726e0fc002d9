import type { ReactNode } from 'react';

import { BreakdownList } from '@/lib/components/rankings/BreakdownList';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { Caption } from '@/lib/components/ui/Caption';
import { Section } from '@/lib/components/ui/Section';
import type { Food } from '@/lib/nutrition/food';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import { useAppNavigation } from '../navigation/useAppNavigation';

interface Props {
  result: RankingResult;
  food: Food;
  onClose: () => void;
}

export function BreakdownSheet({ result: { ranking, subject }, food, onClose }: Props): ReactNode {
  const { openFood } = useAppNavigation();
  const breakdown = ranking.metric.getBreakdown?.(food.index);
  if (!breakdown) return null;
  return (
    <BottomSheet
      title={food.title}
      onClose={onClose}
      footer={<ActionButton label="Open food detail" onPress={() => openFood(food.id)} />}
    >
      <AppText tone="muted">{food.name}</AppText>
      <Section title={subject.name} footnote={breakdown.note}>
        <BreakdownList breakdown={breakdown} />
      </Section>
      <Caption>{subject.method.join(' ')}</Caption>
    </BottomSheet>
  );
}
