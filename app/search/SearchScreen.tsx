import type { ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useLinkedView } from '@/hooks/useLinkedView';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { TabTitle } from '@/lib/components/ui/TabTitle';
import { formatCount } from '@/lib/nutrition/numbers';
import { formatSearchParams, parseSearchParams } from '@/lib/search/searchCriteria';

import { FoodFinder } from './FoodFinder';
import { useResultActions } from './useResultActions';

function LinkedFinder(): ReactNode {
  const { repository, tables } = useCatalog();
  const actions = useResultActions();
  const [criteria, setCriteria] = useLinkedView(
    (params) => parseSearchParams(params, tables),
    formatSearchParams
  );

  const subtitle = `${formatCount(repository.foods.length, 'food')}, with values per 100 g`;
  return (
    <FoodFinder
      title={<TabTitle title="Search" subtitle={subtitle} />}
      criteria={criteria}
      onChange={setCriteria}
      {...actions}
    />
  );
}

export function SearchScreen(): ReactNode {
  return (
    <ScreenFrame>
      <LinkedFinder />
    </ScreenFrame>
  );
}
