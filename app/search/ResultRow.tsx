import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { SearchList } from '@/hooks/useSearchList';
import type { SearchResults } from '@/hooks/useSearchResults';
import { useSetting } from '@/hooks/useSetting';
import { FoodResult } from '@/lib/components/search/FoodResult';
import { FormResult } from '@/lib/components/search/FormResult';
import type { ResultRowProps } from '@/lib/components/search/resultRowProps';
import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';
import type { FoodMark } from '@/lib/nutrition/person/restrictions';
import { createEnergyQuantity } from '@/lib/nutrition/quantity';
import { splitByMatches } from '@/lib/search/highlight';
import type { FoodItem } from '@/lib/search/searchListItems';
import { hasHangul } from '@/lib/search/words';

interface Props {
  item: FoodItem;
  list: SearchList;
  results: SearchResults;
  marks: readonly FoodMark[];
  isAlreadyChosen: boolean;
  onSelect: () => void;
}

export function ResultRow({
  item,
  list,
  results,
  marks,
  isAlreadyChosen,
  onSelect,
}: Props): ReactNode {
  const { food, match } = item;
  const { foodResult } = results;
  const energyUnit = useSetting('energyUnit');
  const isSuggestion = foodResult?.matches.length === 0;
  const rowProps: ResultRowProps = {
    food,
    energy: food.energyKcal === null ? null : createEnergyQuantity(food.energyKcal, energyUnit),
    badge: isAlreadyChosen ? 'Already chosen' : list.getSourceLabel(food),
    marks,
    isFavourite: list.favouriteIds.has(food.id),
    showsLocalName: list.showsLocalName,
    disabled: isAlreadyChosen,
    testID: `search-${isSuggestion ? 'suggestion' : 'row'}-${food.id}`,
    splitText: (text) => splitByMatches(text, foodResult?.matchedTerms ?? []),
    onPress() {
      Keyboard.dismiss();
      onSelect();
    },
  };
  if (item.type === 'form') return <FormResult {...rowProps} />;

  const forms = match?.listForms() ?? [];
  const formsButton = {
    count: forms.length,
    hasFavourite: forms.some(({ id }) => list.favouriteIds.has(id)),
    isExpanded: list.expandedFoodIds.includes(food.id),
    onToggle() {
      Keyboard.dismiss();
      list.toggleForms(food.id);
    },
  };
  // A Korean query already shows the Korean name.
  const otherName = match?.otherName && !hasHangul(match.otherName) ? match.otherName : null;
  return (
    <FoodResult
      {...rowProps}
      macros={results.getMacros(food)}
      note={otherName && capitalizeFirst(otherName)}
      isShortened={
        match?.isTypicalForm === true &&
        rowProps.splitText(food.subtitle).every(({ isMatch }) => !isMatch)
      }
      forms={forms.length > 1 ? formsButton : null}
    />
  );
}
