import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Food } from '@/lib/nutrition/food';
import { formatCount } from '@/lib/nutrition/numbers';
import type { FormList } from '@/lib/nutrition/ranking/rankedRow';
import { describeSubject, type RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { FoodIcon } from '../common/FoodIcon';
import { AppText } from '../ui/AppText';

interface Props {
  food: Food;
  forms: FormList;
  subject: RankingSubject;
}

export function FormsSummary({ food, forms, subject }: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  const countText = formatCount(forms.foodIndexes.length, 'form');
  return (
    <View style={[layoutStyles.row, styles.container]}>
      {!isSingleColumn && <FoodIcon food={food} size={52} />}
      <View style={layoutStyles.fill}>
        <AppText variant={isSingleColumn ? 'value' : 'largeValue'} tone="strong">
          {forms.rangeText}
        </AppText>
        <AppText
          variant="small"
          tone="muted"
        >{`${countText} · ${describeSubject(subject)}`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: DENSE_PADDING, paddingBottom: spacing.md } });
