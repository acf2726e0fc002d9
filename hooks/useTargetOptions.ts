import { useMemo } from 'react';

import type { CategorySection } from '@/lib/nutrition/groupByCategory';
import type { QuestionId } from '@/lib/nutrition/ranking/questions';
import { DEFAULT_VIEW } from '@/lib/nutrition/ranking/rankingView';
import {
  listQuestionIds,
  listTargetSections,
  type TargetOption,
} from '@/lib/nutrition/ranking/targetOptions';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { useRankingContext } from './useRankingContext';

/** Lists what this installation can rank by. */
export function useTargetOptions(): {
  sections: CategorySection<TargetOption>[];
  questionIds: QuestionId[];
} {
  const baseContext = useRankingContext(DEFAULT_VIEW);
  const formulas = useUserDataStore((data) => data.formulas);
  return useMemo(() => {
    const context = { ...baseContext, formulas };
    return { sections: listTargetSections(context), questionIds: listQuestionIds(context) };
  }, [baseContext, formulas]);
}
