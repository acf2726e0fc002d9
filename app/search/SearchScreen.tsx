import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useLinkParams, useMirroredParams } from '@/hooks/useLinkParams';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { TabTitle } from '@/lib/components/ui/TabTitle';
import type { LinkParams } from '@/lib/nutrition/linkParams';
import { formatCount } from '@/lib/nutrition/numbers';
import { formatSearchParams, parseSearchParams } from '@/lib/search/searchCriteria';

import { FoodFinder } from './FoodFinder';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function SearchScreen(): ReactNode {
  const { repository, tables } = useCatalog();
  const { openFood } = useAppNavigation();
  const initialParams = useLinkParams();
  const [criteria, setCriteria] = useState(() => parseSearchParams(initialParams, tables));
  useMirroredParams(
    useMemo(() => formatSearchParams(criteria), [criteria]),
    useCallback((params: LinkParams) => setCriteria(parseSearchParams(params, tables)), [tables])
  );

  const subtitle = `${formatCount(repository.listFoods().length, 'food')}, with values per 100 g`;
  return (
    <ScreenFrame>
      <FoodFinder
        title={<TabTitle title="Search" subtitle={subtitle} />}
        criteria={criteria}
        onChange={setCriteria}
        onSelect={openFood}
      />
    </ScreenFrame>
  );
}
