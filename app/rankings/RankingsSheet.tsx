import type { ReactNode } from 'react';

import type { RankingState } from '@/hooks/useRanking';
import { ScoreExplanation } from '@/lib/components/rankings/ScoreExplanation';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { createRankingHandoutContent } from '@/lib/export/handouts/rankingHandout';
import type { Food } from '@/lib/nutrition/food';
import { selectRankingTarget } from '@/lib/state/rankingStore';

import { BreakdownSheet } from './BreakdownSheet';
import { FiltersSheet } from './FiltersSheet';
import { SavedRankingsSheet } from './SavedRankingsSheet';
import { TargetPicker } from './TargetPicker';
import { UnmeasuredSheet } from './UnmeasuredSheet';
import { HandoutSheet } from '../sheets/HandoutSheet';

export type RankingsSheetName =
  | 'target'
  | 'filters'
  | 'saved'
  | 'about-score'
  | 'unmeasured'
  | 'handout'
  | { breakdownFood: Food };

interface Props {
  name: RankingsSheetName;
  state: RankingState;
  onClose: () => void;
}

/** The one sheet that is open over Rankings. */
export function RankingsSheet({ name, state, onClose }: Props): ReactNode {
  const { subject, activeFilters, result } = state;
  switch (name) {
    case 'target':
      return (
        <TargetPicker selectedId={subject.id} onSelect={selectRankingTarget} onClose={onClose} />
      );
    case 'filters':
      return <FiltersSheet state={state} onClose={onClose} />;
    case 'saved':
      return <SavedRankingsSheet defaultName={subject.name} onClose={onClose} />;
    case 'about-score':
      return (
        <BottomSheet title={subject.name} onClose={onClose}>
          <ScoreExplanation subject={subject} />
        </BottomSheet>
      );
    case 'unmeasured':
      return result && <UnmeasuredSheet result={result} onClose={onClose} />;
    case 'handout': {
      const filterLabels = activeFilters.map((filter) => filter.label);
      return (
        result && (
          <HandoutSheet
            content={createRankingHandoutContent(result, filterLabels)}
            onClose={onClose}
          />
        )
      );
    }
    default:
      return (
        result && <BreakdownSheet result={result} food={name.breakdownFood} onClose={onClose} />
      );
  }
}
