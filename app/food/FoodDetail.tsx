import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useCatalog } from '@/hooks/useCatalog';
import { useLinkedView } from '@/hooks/useLinkedView';
import { useNutrientTable } from '@/hooks/useNutrientTable';
import { usePortionField } from '@/hooks/usePortionField';
import { CompositionPanel } from '@/lib/components/food/CompositionPanel';
import { FoodActions } from '@/lib/components/food/FoodActions';
import { FoodHeading } from '@/lib/components/food/FoodHeading';
import { HighlightsPanel } from '@/lib/components/food/HighlightsPanel';
import { PortionPicker } from '@/lib/components/food/PortionPicker';
import { MarksNotice } from '@/lib/components/person/MarksNotice';
import { PersonNote } from '@/lib/components/person/PersonNote';
import { FooterBar } from '@/lib/components/ui/FooterBar';
import { useKeyboardHeight } from '@/lib/components/ui/keyboard/useKeyboardHeight';
import { formatFoodParams, parseFoodLink, type FoodView } from '@/lib/nutrition/detail/foodView';
import { findTableRow } from '@/lib/nutrition/detail/nutrientTable';
import type { FoodProfile } from '@/lib/nutrition/food';
import type { Person } from '@/lib/nutrition/person/person';
import { findRecipe } from '@/lib/nutrition/recipes/recipe';
import { createCompareView } from '@/lib/state/compareStore';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useLayout } from '@/lib/theme/useLayout';

import { FoodExportMenu } from './FoodExportMenu';
import { HideFoodButton } from './HideFoodButton';
import { NutrientList } from './NutrientList';
import { SwapsSheet } from './SwapsSheet';
import { ValueSheet } from './ValueSheet';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { CopyFoodButton } from '../ownFoods/CopyFoodButton';
import { OwnFoodBar } from '../ownFoods/OwnFoodBar';
import { WaterEstimateOffer } from '../ownFoods/WaterEstimateOffer';
import { AddToRecipeSheet } from '../recipes/AddToRecipeSheet';
import { RecipeOverview } from '../recipes/RecipeOverview';
import { FoodPicker } from '../search/FoodPicker';

/** The scroll offset at which the heading has left the screen. */
const HEADING_HEIGHT = 48;

interface Props {
  food: FoodProfile;
  person: Person;
  onChangeIsScrolled: (isScrolled: boolean) => void;
}

export function FoodDetail({ food, person, onChangeIsScrolled }: Props): ReactNode {
  const { tables } = useCatalog();
  const { pushComparison } = useAppNavigation();
  const { isSingleColumn } = useLayout();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const [view, setView] = useLinkedView(
    (params) => parseFoodLink(food, params),
    (currentView) => formatFoodParams(food, currentView)
  );
  const updateView = (changes: Partial<FoodView>): void =>
    setView((current) => ({ ...current, ...changes }));
  // A portion that is the food's serving follows an edit of that serving.
  const [serving, setServing] = useState(food.serving);
  if (!shallow(serving, food.serving)) {
    setServing(food.serving);
    if (shallow(view.portion, serving)) updateView({ portion: food.serving });
  }
  const portionField = usePortionField(food, view.portion, (portion) => updateView({ portion }));
  const table = useNutrientTable(food, portionField.portion, person);
  const recipe = useUserDataStore((data) => findRecipe(data.recipes, food));

  const [sheet, setSheet] = useState<'compare' | 'swaps' | 'recipe' | 'export' | null>(null);
  const [selectedNutrientId, setSelectedNutrientId] = useState<string | null>(null);
  const selectedRow = findTableRow(table, selectedNutrientId);
  const closeSheet = (): void => setSheet(null);

  const actions = (
    <FoodActions
      onCompare={() => setSheet('compare')}
      onFindSwaps={() => setSheet('swaps')}
      onAddToRecipe={() => setSheet('recipe')}
      onExport={() => setSheet('export')}
    />
  );
  const overview = (
    <>
      <FoodHeading food={food} tables={tables} ownFoodBar={<OwnFoodBar food={food} />} />
      <PortionPicker food={food} {...portionField} />
      <MarksNotice marks={table.marks} />
      <PersonNote person={person} />
      <CompositionPanel table={table} />
      <WaterEstimateOffer food={food} />
      {recipe && <RecipeOverview recipe={recipe} />}
      <HighlightsPanel table={table} onSelect={setSelectedNutrientId} />
      <View style={layoutStyles.spread}>
        <CopyFoodButton food={food} />
        <HideFoodButton food={food} />
      </View>
      {/* With large text, a footer would cover too much of the screen. */}
      {isSingleColumn && actions}
    </>
  );

  return (
    <>
      <NutrientList
        table={table}
        overview={overview}
        showsAllNutrients={view.showsAllNutrients}
        onChangeShowsAllNutrients={(showsAllNutrients) => updateView({ showsAllNutrients })}
        onSelect={setSelectedNutrientId}
        onScroll={(event) => onChangeIsScrolled(event.nativeEvent.contentOffset.y > HEADING_HEIGHT)}
      />
      {!isSingleColumn && !isKeyboardOpen && <FooterBar>{actions}</FooterBar>}
      {sheet === 'compare' && (
        <FoodPicker
          title="Compare with…"
          disabledFoodIds={[food.id]}
          onSelect={(otherId) => pushComparison(createCompareView(food.id, otherId))}
          onClose={closeSheet}
        />
      )}
      {sheet === 'recipe' && (
        <AddToRecipeSheet food={food} portion={table.portion} onClose={closeSheet} />
      )}
      {sheet === 'export' && <FoodExportMenu table={table} onClose={closeSheet} />}
      {sheet === 'swaps' && <SwapsSheet table={table} onClose={closeSheet} />}
      {selectedRow && (
        <ValueSheet table={table} row={selectedRow} onClose={() => setSelectedNutrientId(null)} />
      )}
    </>
  );
}
