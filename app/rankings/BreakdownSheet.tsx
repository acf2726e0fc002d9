import type { ReactNode } from 'react';

import { MarksNotice } from '@/lib/components/person/MarksNotice';
import { BreakdownList } from '@/lib/components/rankings/BreakdownList';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { Caption } from '@/lib/components/ui/Caption';
import { Section } from '@/lib/components/ui/Section';
import type { Food } from '@/lib/nutrition/food';
import { formatPersonParams } from '@/lib/nutrition/person/person';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import { useAppNavigation } from '../navigation/useAppNavigation';

interface Props {
  result: RankingResult;
  food: Food;
  onClose: () => void;
}

export function BreakdownSheet({
  result: { ranking, subject, context },
  food,
  onClose,
}: Props): ReactNode {
  const { openFood } = useAppNavigation();
  const breakdown = ranking.metric.getBreakdown?.(food.index);
  if (!breakdown) return null;
  return (
    <BottomSheet
      title={food.title}
      onClose={onClose}
      footer={
        <ActionButton
          label="Open food detail"
          onPress={() => openFood(food.id, formatPersonParams(context.person))}
        />
      }
    >
      <AppText tone="muted">{food.name}</AppText>
      <MarksNotice marks={ranking.readMarks(food.index)} />
      <Section title={subject.name} footnote={breakdown.note}>
        <BreakdownList breakdown={breakdown} />
      </Section>
      <Caption>{subject.method.join(' ')}</Caption>
    </BottomSheet>
  );
}
