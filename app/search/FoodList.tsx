import { memo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import type { SearchListItem } from '@/hooks/usePersonalFoods';
import type { SearchResults } from '@/hooks/useSearchResults';
import { useSetting } from '@/hooks/useSetting';
import { PickerRow } from '@/lib/components/common/PickerRow';
import { FoodResult } from '@/lib/components/search/FoodResult';
import { SearchStatus } from '@/lib/components/search/SearchStatus';
import { IconButton } from '@/lib/components/ui/IconButton';
import { Section } from '@/lib/components/ui/Section';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import { splitByMatches } from '@/lib/search/highlight';
import type { SearchCriteria } from '@/lib/search/searchCriteria';
import { setFavourite } from '@/lib/state/userDataStore';

function getItemType(item: SearchListItem): string {
  return 'id' in item ? 'food' : 'other';
}

function renderUnavailableFavourite(foodId: string): ReactNode {
  const label = `Remove ${foodId} from favourites`;
  return (
    <PickerRow
      title={foodId}
      detail="Unavailable: this food is not in the installed food data"
      control={
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={label}
          onPress={() => setFavourite(foodId, false)}
        />
      }
    />
  );
}

interface Props {
  results: SearchResults;
  personalItems: readonly SearchListItem[];
  isFiltered: boolean;
  disabledFoodIds?: readonly string[];
  onChange: (changes: Partial<SearchCriteria>) => void;
  onSelect: (foodId: string) => void;
}

export const FoodList = memo(function FoodList({
  results: { matches, getMacros },
  personalItems,
  isFiltered,
  disabledFoodIds = [],
  onChange,
  onSelect,
}: Props): ReactNode {
  const { getSourceLabel } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const items = matches?.foods ?? personalItems;

  function renderItem(item: SearchListItem): ReactNode {
    if ('heading' in item) return <Section title={item.heading} />;
    if ('unavailableId' in item) return renderUnavailableFavourite(item.unavailableId);
    return (
      <FoodResult
        food={item}
        macros={getMacros(item)}
        sourceLabel={getSourceLabel(item)}
        energyUnit={energyUnit}
        isAlreadyChosen={disabledFoodIds.includes(item.id)}
        splitText={(text) => splitByMatches(text, matches?.matchedTerms ?? [])}
        onSelect={({ id }) => {
          Keyboard.dismiss();
          onSelect(id);
        }}
      />
    );
  }

  return (
    <VirtualList
      items={items}
      renderItem={renderItem}
      getItemType={getItemType}
      scrollResetKey={matches}
      header={
        <SearchStatus
          hasQuery={matches !== null}
          itemCount={items.length}
          correctedQuery={matches?.correctedQuery ?? null}
          isFiltered={isFiltered}
          onClearFilters={() => onChange({ groups: [], tableIds: [] })}
          onChangeQuery={(query) => onChange({ query })}
        />
      }
    />
  );
});
