import { useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useFoodDetail } from '@/hooks/useFoodDetail';
import { useSetting } from '@/hooks/useSetting';
import { CompositionPanel } from '@/lib/components/food/CompositionPanel';
import { FoodHeading } from '@/lib/components/food/FoodHeading';
import { NutrientTable } from '@/lib/components/food/NutrientTable';
import { PortionPicker } from '@/lib/components/food/PortionPicker';
import { StandoutList } from '@/lib/components/food/StandoutList';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { IconButton } from '@/lib/components/ui/IconButton';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { createFoodHandoutContent } from '@/lib/export/handouts/foodHandout';
import type { NutrientTableRow } from '@/lib/nutrition/detail/nutrientTable';
import type { FoodProfile, Serving } from '@/lib/nutrition/food';
import { DEFAULT_VIEW } from '@/lib/nutrition/ranking/rankingView';
import { createCompareView } from '@/lib/state/compareStore';
import { updateRankingView, useRankingStore } from '@/lib/state/rankingStore';
import { showToast } from '@/lib/state/toastStore';

import { SwapsSheet } from './SwapsSheet';
import { ValueSheet } from './ValueSheet';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { FoodPicker } from '../search/FoodPicker';
import { HandoutSheet } from '../sheets/HandoutSheet';

interface Props {
  food: FoodProfile;
  onChangePortion: (portion: Serving) => void;
}

export function FoodDetail({ food, onChangePortion }: Props): ReactNode {
  const { tables } = useCatalog();
  const { openRanking, pushComparison } = useAppNavigation();
  const energyUnit = useSetting('energyUnit');
  const { portion, rows, standouts } = useFoodDetail(food);
  const [sheet, setSheet] = useState<'compare' | 'swaps' | 'handout' | null>(null);
  const [selectedRow, setSelectedRow] = useState<NutrientTableRow | null>(null);

  function openEverydayRanking(id: string): void {
    const previousView = useRankingStore.getState().view;
    openRanking({ ...DEFAULT_VIEW, target: { kind: 'nutrient', id }, everydayOnly: true });
    showToast('Showing all everyday foods.', {
      label: 'Previous ranking',
      onPress: () => updateRankingView(previousView),
    });
  }

  return (
    <>
      <ScrollColumn>
        <FoodHeading food={food} tables={tables} />
        <CompositionPanel food={food} energyUnit={energyUnit} />
        <ButtonRow>
          <ActionButton label="Compare with…" onPress={() => setSheet('compare')} />
          <ActionButton
            emphasis="outlined"
            label="Better swaps"
            onPress={() => setSheet('swaps')}
          />
          <IconButton
            isOutlined
            icon="document-text-outline"
            caption="PDF"
            label="Share as PDF"
            onPress={() => setSheet('handout')}
          />
        </ButtonRow>
        {/* What follows waits for the standouts, whose height would otherwise shift it. */}
        {standouts && (
          <>
            <StandoutList
              standouts={standouts}
              isEveryday={food.isEveryday}
              onOpenRanking={openEverydayRanking}
            />
            <PortionPicker food={food} portion={portion} onChange={onChangePortion} />
            <NutrientTable
              food={food}
              rows={rows}
              portionGrams={portion.grams}
              onSelect={setSelectedRow}
            />
          </>
        )}
      </ScrollColumn>
      {sheet === 'compare' && (
        <FoodPicker
          title="Compare with…"
          disabledFoodId={food.id}
          onSelect={(otherId) => pushComparison(createCompareView(food.id, otherId))}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'handout' && (
        <HandoutSheet
          content={createFoodHandoutContent(food, portion, rows)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'swaps' && <SwapsSheet food={food} onClose={() => setSheet(null)} />}
      {selectedRow && (
        <ValueSheet food={food} row={selectedRow} onClose={() => setSelectedRow(null)} />
      )}
    </>
  );
}
