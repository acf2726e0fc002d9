import type { ReactNode } from 'react';

import type { RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';

export function ScoreExplanation({ subject }: { subject: RankingSubject }): ReactNode {
  if (subject.kind !== 'score') {
    return (
      <Caption>
        Scores are relative to the foods listed: each nutrient is scaled from the lowest to the
        highest among them, so another filter or basis changes the score.
      </Caption>
    );
  }
  return (
    <>
      <AppText>{subject.explanation}</AppText>
      <Caption selectable>{subject.citation}</Caption>
    </>
  );
}
