import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMarkReader } from '@/hooks/useMarkReader';
import { usePerson } from '@/hooks/usePerson';
import { useSearchList } from '@/hooks/useSearchList';
import type { SearchResults } from '@/hooks/useSearchResults';
import { PickerRow } from '@/lib/components/common/PickerRow';
import { RankingOffer } from '@/lib/components/search/RankingOffer';
import { Caption } from '@/lib/components/ui/Caption';
import { IconButton } from '@/lib/components/ui/IconButton';
import { Section } from '@/lib/components/ui/Section';
import { useVisibleRowCount } from '@/lib/components/ui/useVisibleRowCount';
import { ViewportFirstList } from '@/lib/components/ui/ViewportFirstList';
import { getCheckLabelNote } from '@/lib/nutrition/person/restrictions';
import type { QueryAmount } from '@/lib/search/extractAmount';
import type { NutrientRequest } from '@/lib/search/nutrientSearch';
import { isMyFoods, type SearchCriteria } from '@/lib/search/searchCriteria';
import type { FoodItem, SearchListItem } from '@/lib/search/searchListItems';
import { setFavourite } from '@/lib/state/userDataStore';
import { spacing } from '@/lib/theme/tokens';

import { ResultRow } from './ResultRow';
import { SearchStatus } from './SearchStatus';
import { MyFoodsActions } from '../ownFoods/MyFoodsActions';
import { NewFoodOffer } from '../ownFoods/NewFoodOffer';

const MIN_ROW_HEIGHT = 108;
const MIN_CONTROLS_HEIGHT = 200;

const getItemType = (item: SearchListItem): string => item.type;
const getItemKey = (item: SearchListItem): string => item.key;

function renderUnavailableFavourite(foodId: string): ReactNode {
  const label = `Remove ${foodId} from favourites`;
  return (
    <PickerRow
      key={foodId}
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

export interface FoodListActions {
  disabledFoodIds?: readonly string[];
  onSelect: (item: FoodItem, amount: QueryAmount | null) => void;
  /** Absent in a picker. */
  onRank?: (request: NutrientRequest) => void;
}

interface Props extends FoodListActions {
  results: SearchResults;
  onChange: (changes: Partial<SearchCriteria>) => void;
}

export const FoodList = memo(function FoodList({
  results,
  disabledFoodIds = [],
  onChange,
  onSelect,
  onRank,
}: Props): ReactNode {
  const list = useSearchList(results);
  const leadingCount = useVisibleRowCount(MIN_ROW_HEIGHT, MIN_CONTROLS_HEIGHT);
  const readMarks = useMarkReader();
  const checkLabelNote = getCheckLabelNote(usePerson());
  const { criteria, foodResult, nutrientRequest } = results;
  const isPicker = !onRank;
  const newFoodOffer = !isPicker && foodResult && !nutrientRequest && (
    <NewFoodOffer query={criteria.query} />
  );
  const hasMatches = Boolean(foodResult?.matches.length);

  function renderItem(item: SearchListItem): ReactNode {
    if (item.type === 'heading') return <Section title={item.key} />;
    if (item.type === 'unavailable') return renderUnavailableFavourite(item.key);
    return (
      <ResultRow
        item={item}
        list={list}
        results={results}
        marks={readMarks(item.food)}
        isAlreadyChosen={disabledFoodIds.includes(item.food.id)}
        onSelect={() => onSelect(item, foodResult?.amount ?? null)}
      />
    );
  }

  return (
    <ViewportFirstList
      listItems={(maxCount) => list.items.slice(0, maxCount)}
      leadingCount={leadingCount}
      renderItem={renderItem}
      getItemType={getItemType}
      keyExtractor={getItemKey}
      scrollResetKey={list.listKey}
      footer={hasMatches && newFoodOffer}
      header={
        <>
          {onRank && nutrientRequest && (
            <RankingOffer
              nutrientName={nutrientRequest.nutrient.name}
              isLowestFirst={nutrientRequest.isLowestFirst}
              onPress={() => onRank(nutrientRequest)}
            />
          )}
          {!isPicker && !foodResult && isMyFoods(criteria) && <MyFoodsActions />}
          <SearchStatus
            results={results}
            isListEmpty={list.items.length === 0}
            isPicker={isPicker}
            onChange={onChange}
          />
          {!hasMatches && newFoodOffer}
          {list.items.length > 0 && <Caption style={styles.note}>{checkLabelNote}</Caption>}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
