import { useMemo } from 'react';

import { splitByMatches, type TextSegment } from '@/lib/search/highlight';
import { createNameSearch } from '@/lib/search/nameSearch';

export interface PickerOption {
  name: string;
  synonyms: readonly string[];
}

export type PickerItem<T> = { heading: string } | { option: T; nameSegments: TextSegment[] };

/** Lists the options that match `query`, best first; without one, the chosen section or all. */
export function usePickerItems<T extends PickerOption>(
  sections: readonly { title: string; items: readonly T[] }[],
  query: string,
  sectionTitle: string | null
): PickerItem<T>[] {
  const hasQuery = query.trim() !== '';
  const searchOptions = useMemo(
    () => (hasQuery ? createNameSearch(sections.flatMap((section) => section.items)) : null),
    [sections, hasQuery]
  );

  return useMemo(() => {
    const result = searchOptions?.(query);
    const createItem = (option: T): PickerItem<T> => ({
      option,
      nameSegments: splitByMatches(option.name, result?.matchedTerms ?? []),
    });
    if (result) return result.items.map(createItem);
    return sections
      .filter(({ title }) => sectionTitle === null || title === sectionTitle)
      .flatMap(({ title, items }) => [{ heading: title }, ...items.map(createItem)]);
  }, [sections, searchOptions, query, sectionTitle]);
}
