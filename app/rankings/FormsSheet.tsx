import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFoodLabels } from '@/hooks/useFoodLabels';
import { FormRow } from '@/lib/components/rankings/FormRow';
import { FormsSummary } from '@/lib/components/rankings/FormsSummary';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import type { Food } from '@/lib/nutrition/food';
import { formatPersonParams } from '@/lib/nutrition/person/person';
import { getValueRow, listForms } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import { BreakdownSheet } from './BreakdownSheet';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** A longer list fills the screen and is virtualised. */
const MAX_SHORT_LIST_LENGTH = 5;

interface Props {
  result: RankingResult;
  /** The form that the ranking lists. */
  food: Food;
  onClose: () => void;
}

export function FormsSheet({ result, food, onClose }: Props): ReactNode {
  const { ranking, subject, context } = result;
  const { openFood } = useAppNavigation();
  const forms = useMemo(() => listForms(ranking, food), [ranking, food]);
  const { getSourceLabel, showsLocalName } = useFoodLabels(forms.foodIndexes);
  const [breakdownFood, setBreakdownFood] = useState<Food | null>(null);

  const isLong = forms.foodIndexes.length > MAX_SHORT_LIST_LENGTH;
  const summary = <FormsSummary food={food} forms={forms} subject={subject} />;

  function renderForm(foodIndex: number): ReactNode {
    const row = getValueRow(ranking, foodIndex, forms.valueRange);
    return (
      <FormRow
        row={row}
        subject={subject}
        sourceLabel={getSourceLabel(row.food)}
        showsLocalName={showsLocalName}
        isListed={foodIndex === food.index}
        onPress={() =>
          ranking.metric.getBreakdown
            ? setBreakdownFood(row.food)
            : openFood(row.food.id, formatPersonParams(context.person))
        }
      />
    );
  }

  return (
    <BottomSheet title={food.title} hasOwnList={isLong} onClose={onClose}>
      {isLong ? (
        <VirtualList items={forms.foodIndexes} renderItem={renderForm} header={summary} />
      ) : (
        <View>
          {summary}
          {forms.foodIndexes.map((foodIndex) => (
            <Fragment key={foodIndex}>{renderForm(foodIndex)}</Fragment>
          ))}
        </View>
      )}
      {breakdownFood && (
        <BreakdownSheet
          result={result}
          food={breakdownFood}
          onClose={() => setBreakdownFood(null)}
        />
      )}
    </BottomSheet>
  );
}
