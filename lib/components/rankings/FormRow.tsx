import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeDailyShare } from '@/lib/nutrition/dailyShare';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import type { ValueRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';
import { shortenQuantity } from '@/lib/nutrition/shortenQuantity';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { describeRow, describeRowServing } from './describeRow';
import { RowFacts } from './RowFacts';
import { FoodCard } from '../common/FoodCard';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { QuantityText } from '../ui/QuantityText';
import { ValueBar } from '../ui/ValueBar';

interface Props {
  row: ValueRow;
  subject: RankingSubject;
  sourceLabel: string | null;
  showsLocalName: boolean;
  /** True for the form that stands for the food in the ranking. */
  isListed: boolean;
  onPress: () => void;
}

/** One form of a food, in a list whose heading names the food. */
export function FormRow({
  row,
  subject,
  sourceLabel,
  showsLocalName,
  isListed,
  onPress,
}: Props): ReactNode {
  const { food } = row;
  const details = [
    sourceLabel,
    row.dailyShare && describeDailyShare(row.dailyShare),
    describeRowServing(row, subject),
    showsLocalName && food.localName,
  ];
  return (
    <FoodCard
      label={describeRow(row, subject, sourceLabel)}
      testID={`form-row-${food.id}`}
      onPress={onPress}
    >
      <View style={layoutStyles.spread}>
        <View style={layoutStyles.spreadText}>
          <AppText variant="bodyStrong" tone="strong">
            {food.subtitle || food.title}
          </AppText>
          <Caption>{joinDetails(details)}</Caption>
          <RowFacts row={row} subject={subject} />
          {isListed && <Caption tone="accent">Shown in the ranking</Caption>}
        </View>
        <QuantityText quantity={shortenQuantity(row.quantity)} />
      </View>
      <ValueBar fraction={row.barFraction} />
    </FoodCard>
  );
}
