import { useState, type ReactNode } from 'react';

import { usePreloadSample } from '@/hooks/usePreloadSample';
import { RecoveryBoundary } from '@/lib/components/ui/RecoveryBoundary';
import { DEFAULT_PERSON } from '@/lib/nutrition/person/person';
import { DiscardedRender } from '@/lib/scheduling/DiscardedRender';
import { useValueAfterPaint } from '@/lib/scheduling/useValueAfterPaint';
import { createCompareView } from '@/lib/state/compareStore';

import { CompareContent } from '../compare/CompareContent';
import { FoodDetail } from '../food/FoodDetail';
import { FoodTitleBar } from '../food/FoodTitleBar';
import { FoodList } from '../search/FoodList';
import { SearchScreen } from '../search/SearchScreen';

const doNothing = (): null => null;

function SampleScreens({ onFinish }: { onFinish: () => void }): ReactNode {
  const sample = usePreloadSample();
  if (!sample) return null;
  const [food, otherFood] = sample.foods;
  return (
    <DiscardedRender onFinish={onFinish}>
      <RecoveryBoundary>
        <FoodTitleBar food={food} />
        <FoodDetail food={food} person={DEFAULT_PERSON} onChangeIsScrolled={doNothing} />
        <SearchScreen />
        <FoodList results={sample.results} onChange={doNothing} onSelect={doNothing} />
        <CompareContent
          view={createCompareView(food.id, otherFood.id)}
          onChange={doNothing}
          renderTitle={doNothing}
        />
      </RecoveryBoundary>
    </DiscardedRender>
  );
}

/**
 * After the first paint, evaluates the modules and style sheets of Food detail, Search and Compare.
 * Both are created on first use, so a render is what reaches all of them.
 */
export function ScreenPreloader(): ReactNode {
  const isPainted = useValueAfterPaint(true, false);
  const [isFinished, setIsFinished] = useState(false);
  return isPainted && !isFinished && <SampleScreens onFinish={() => setIsFinished(true)} />;
}
