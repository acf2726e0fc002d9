import { useCallback, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useLinkedView } from '@/hooks/useLinkedView';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import type { Food } from '@/lib/nutrition/food';
import {
  omitEmptyParams,
  parseId,
  type LinkParams,
  type ParsedLink,
} from '@/lib/nutrition/linkParams';
import type { RankingView } from '@/lib/nutrition/ranking/rankingView';
import { changeView, type ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import { formatViewParams, parseViewParams } from '@/lib/nutrition/ranking/viewParams';
import { getViewContext } from '@/lib/state/rankingStore';

import { RankingPane } from './RankingPane';
import { useAppNavigation } from '../navigation/useAppNavigation';

interface PushedRanking {
  view: RankingView;
  food: Food | undefined;
}

function formatParams({ view, food }: PushedRanking): LinkParams {
  return omitEmptyParams({ ...formatViewParams(view), food: food?.id });
}

/** A ranking above another screen. Its view is its own, and is not stored. */
export function PushedRankingScreen(): ReactNode {
  const { findFood } = useCatalog();
  const { goBack } = useAppNavigation();

  function parseParams({ food: foodId, ...params }: LinkParams): ParsedLink<PushedRanking> {
    const { view, ignoredParams } = parseViewParams(params, getViewContext());
    const food = findFood(parseId(foodId));
    if (foodId && !food) ignoredParams.push(`food=${foodId}`);
    return { view: { view, food }, ignoredParams };
  }

  const [{ view, food }, setRanking] = useLinkedView(parseParams, formatParams);
  const updateView = useCallback(
    (update: ViewUpdate) =>
      setRanking((ranking) => ({ ...ranking, view: changeView(ranking.view, update) })),
    [setRanking]
  );

  return (
    <ScreenFrame hasBottomInset>
      <RankingPane view={view} focusedFood={food} onChange={updateView} onBack={goBack} />
    </ScreenFrame>
  );
}
