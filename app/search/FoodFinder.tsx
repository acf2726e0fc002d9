import { useCallback, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { View } from 'react-native';

import { useSearchResults } from '@/hooks/useSearchResults';
import { PendingContent } from '@/lib/components/ui/PendingContent';
import { SearchField } from '@/lib/components/ui/SearchField';
import type { SearchCriteria } from '@/lib/search/searchCriteria';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { FoodList, type FoodListActions } from './FoodList';
import { SearchFilters } from './SearchFilters';

interface Props extends FoodListActions {
  criteria: SearchCriteria;
  onChange: Dispatch<SetStateAction<SearchCriteria>>;
  title?: ReactNode;
  autoFocus?: boolean;
}

/** The search field, filters and results that Search and the food picker share. */
export function FoodFinder({
  criteria,
  onChange,
  title,
  autoFocus,
  ...listProps
}: Props): ReactNode {
  const { data: results, isPending } = useSearchResults(criteria);
  const changeCriteria = useCallback(
    (changes: Partial<SearchCriteria>) => onChange((current) => ({ ...current, ...changes })),
    [onChange]
  );

  return (
    <>
      <View style={[layoutStyles.column, layoutStyles.tightStack]}>
        {title}
        <SearchField
          label="Search foods"
          placeholder="Spinach, chicken breast…"
          testID="search-input"
          autoFocus={autoFocus}
          value={criteria.query}
          onChangeText={(query) => changeCriteria({ query })}
        />
        <SearchFilters
          groups={criteria.groups}
          tableIds={criteria.tableIds}
          isFavouritesOnly={criteria.isFavouritesOnly}
          onChange={changeCriteria}
        />
      </View>
      {results && (
        <PendingContent isPending={isPending} style={layoutStyles.fill}>
          <FoodList results={results} onChange={changeCriteria} {...listProps} />
        </PendingContent>
      )}
    </>
  );
}
