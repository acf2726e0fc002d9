import { useMemo } from 'react';

import { compareFoodNames } from '@/lib/nutrition/assembleFood';
import type { Food } from '@/lib/nutrition/food';
import type { Omission } from '@/lib/nutrition/ranking/omissions';
import { useValueAfterPaint } from '@/lib/scheduling/useValueAfterPaint';
import { splitWords } from '@/lib/search/words';

function hasAllFragments({ name, title, localName }: Food, fragments: readonly string[]): boolean {
  const text = [name, title, localName].join(' ').toLowerCase();
  return fragments.every((fragment) => text.includes(fragment));
}

export interface OmittedFood {
  food: Food;
  omission: Omission;
}

/** Lists the foods of `omissions` whose names match `query`, in name order. */
export function useOmittedFoods(omissions: readonly Omission[], query: string): OmittedFood[] {
  const deferredQuery = useValueAfterPaint(query, query);
  return useMemo(() => {
    const fragments = splitWords(deferredQuery);
    return omissions
      .flatMap((omission) => omission.listFoods().map((food) => ({ food, omission })))
      .filter(({ food }) => hasAllFragments(food, fragments))
      .sort((first, second) => compareFoodNames(first.food, second.food));
  }, [omissions, deferredQuery]);
}
