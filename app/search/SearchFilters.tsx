import type { ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { GroupChips } from '@/lib/components/common/GroupChips';
import { TableChips } from '@/lib/components/common/TableChips';
import { ChipRow } from '@/lib/components/ui/ChipRow';
import { ToggleChip } from '@/lib/components/ui/ToggleChip';
import { useMountedChipCount } from '@/lib/components/ui/useMountedChipCount';
import { FOOD_GROUPS } from '@/lib/nutrition/food';
import { OWN_TABLE_ID } from '@/lib/nutrition/own/ownTable';
import { isMyFoods, type SearchCriteria } from '@/lib/search/searchCriteria';

/** A lower bound on the width of the two chips before the groups. */
const LEADING_WIDTH = 250;

interface Props extends Omit<SearchCriteria, 'query'> {
  onChange: (changes: Partial<SearchCriteria>) => void;
}

export function SearchFilters({ groups, tableIds, isFavouritesOnly, onChange }: Props): ReactNode {
  const { tables } = useCatalog();
  const mountedCount = useMountedChipCount(FOOD_GROUPS.length + tables.length, LEADING_WIDTH);
  const isOwnOnly = isMyFoods({ tableIds });
  return (
    <ChipRow>
      <ToggleChip
        text="My foods"
        icon={isOwnOnly ? 'create' : 'create-outline'}
        isSelected={isOwnOnly}
        onPress={() => onChange({ tableIds: isOwnOnly ? [] : [OWN_TABLE_ID] })}
      />
      <ToggleChip
        text="Favourites"
        icon={isFavouritesOnly ? 'star' : 'star-outline'}
        isSelected={isFavouritesOnly}
        onPress={() => onChange({ isFavouritesOnly: !isFavouritesOnly })}
      />
      <GroupChips groups={groups} leadingWidth={LEADING_WIDTH} onChange={onChange} />
      {mountedCount > FOOD_GROUPS.length && tables.length > 1 && (
        <TableChips tables={tables} tableIds={tableIds} onChange={onChange} />
      )}
    </ChipRow>
  );
}
