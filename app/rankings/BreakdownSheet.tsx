import type { ReactNode } from 'react';

import { BreakdownList } from '@/lib/components/rankings/BreakdownList';
import { ScoreExplanation } from '@/lib/components/rankings/ScoreExplanation';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { Section } from '@/lib/components/ui/Section';
import { describeServing } from '@/lib/nutrition/basis';
import type { Food } from '@/lib/nutrition/food';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { getScoreBreakdown } from '@/lib/nutrition/ranking/scoreBreakdown';

import { useAppNavigation } from '../navigation/useAppNavigation';

function describeAmounts(
  { subject, view, basisText, isPerServing }: RankingResult,
  food: Food
): string {
  if (subject.kind === 'score') return `Amounts are per 100 g, and points ${basisText}.`;
  if (isPerServing) return `Amounts are per ${describeServing(food.serving)}.`;
  return view.basis === 'dry' ? 'Amounts are on a dry matter basis.' : `Amounts are ${basisText}.`;
}

interface Props {
  result: RankingResult;
  food: Food;
  onClose: () => void;
}

export function BreakdownSheet({ result, food, onClose }: Props): ReactNode {
  const { openFood } = useAppNavigation();

  function openDetail(): void {
    onClose();
    openFood(food.id);
  }

  return (
    <BottomSheet
      title={food.title}
      onClose={onClose}
      footer={<ActionButton label="Open food detail" onPress={openDetail} />}
    >
      <AppText tone="muted">{food.name}</AppText>
      <Section title={result.subject.name} footnote={describeAmounts(result, food)}>
        <BreakdownList breakdown={getScoreBreakdown(result, food.index)} />
      </Section>
      <ScoreExplanation subject={result.subject} />
    </BottomSheet>
  );
}
