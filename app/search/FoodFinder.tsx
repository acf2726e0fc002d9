import { useCallback, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useSearchResults } from '@/hooks/useSearchResults';
import { GroupChips } from '@/lib/components/common/GroupChips';
import { TableChips } from '@/lib/components/common/TableChips';
import { ChipRow } from '@/lib/components/ui/ChipRow';
import { PendingContent } from '@/lib/components/ui/PendingContent';
import { SearchField } from '@/lib/components/ui/SearchField';
import { ToggleChip } from '@/lib/components/ui/ToggleChip';
import { useMountedChipCount } from '@/lib/components/ui/useMountedChipCount';
import { FOOD_GROUPS } from '@/lib/nutrition/food';
import { OWN_TABLE_ID } from '@/lib/nutrition/own/ownTable';
import { isMyFoods, type SearchCriteria } from '@/lib/search/searchCriteria';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { FoodList, type FoodListActions } from './FoodList';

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
  const { tables } = useCatalog();
  const { data: results, isPending } = useSearchResults(criteria);
  const showsTableChips = useMountedChipCount() > FOOD_GROUPS.length && tables.length > 1;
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
          <ToggleChip
            text="My foods"
            icon={isMyFoods(criteria) ? 'create' : 'create-outline'}
            isSelected={isMyFoods(criteria)}
            onPress={() => changeCriteria({ tableIds: isMyFoods(criteria) ? [] : [OWN_TABLE_ID] })}
          />
          <ToggleChip
            text="Favourites"
            icon={criteria.isFavouritesOnly ? 'star' : 'star-outline'}
            isSelected={criteria.isFavouritesOnly}
            onPress={() => changeCriteria({ isFavouritesOnly: !criteria.isFavouritesOnly })}
          />
          <GroupChips groups={criteria.groups} onChange={changeCriteria} />
          {showsTableChips && (
            <TableChips tables={tables} tableIds={criteria.tableIds} onChange={changeCriteria} />
          )}
        </ChipRow>
      </View>
      {results && (
        <PendingContent isPending={isPending} style={layoutStyles.fill}>
          <FoodList results={results} onChange={changeCriteria} {...listProps} />
        </PendingContent>
      )}
    </>
  );
}
