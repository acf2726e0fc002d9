import { useCallback, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { usePersonalFoods } from '@/hooks/usePersonalFoods';
import { useSearchResults } from '@/hooks/useSearchResults';
import { GroupChips } from '@/lib/components/common/GroupChips';
import { TableChips } from '@/lib/components/common/TableChips';
import { ChipRow } from '@/lib/components/ui/ChipRow';
import { PendingContent } from '@/lib/components/ui/PendingContent';
import { SearchField } from '@/lib/components/ui/SearchField';
import type { SearchCriteria } from '@/lib/search/searchCriteria';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { FoodList } from './FoodList';

interface Props {
  criteria: SearchCriteria;
  onChange: Dispatch<SetStateAction<SearchCriteria>>;
  onSelect: (foodId: string) => void;
  title?: ReactNode;
  autoFocus?: boolean;
  disabledFoodIds?: readonly string[];
}

/** The search field, filters and results that Search and the food picker share. */
export function FoodFinder({
  criteria,
  onChange,
  title,
  autoFocus,
  ...listProps
}: Props): ReactNode {
  const { tables } = useCatalog();
  const { data: results, isPending } = useSearchResults(criteria);
  const personalItems = usePersonalFoods(criteria);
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
        <ChipRow>
          {tables.length > 1 && (
            <TableChips tables={tables} tableIds={criteria.tableIds} onChange={changeCriteria} />
          )}
          <GroupChips groups={criteria.groups} onChange={changeCriteria} />
        </ChipRow>
      </View>
      {results && (
        <PendingContent isPending={isPending} style={layoutStyles.fill}>
          <FoodList
            results={results}
            personalItems={personalItems}
            isFiltered={criteria.groups.length + criteria.tableIds.length > 0}
            onChange={changeCriteria}
            {...listProps}
          />
        </PendingContent>
      )}
    </>
  );
}
