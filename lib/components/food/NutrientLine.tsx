import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { HIGH_SHARE_PERCENT, type DailyShare } from '@/lib/nutrition/dailyShare';
import {
  describeTableRow,
  describeWithheldValue,
  formatRowShare,
} from '@/lib/nutrition/detail/describeTable';
import type { NutrientTableRow } from '@/lib/nutrition/detail/nutrientTable';
import { isAtLeast } from '@/lib/nutrition/numbers';
import { formatQuantity } from '@/lib/nutrition/quantity';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useLayout } from '@/lib/theme/useLayout';

import { useTableStyles } from './useTableStyles';
import { ValueColumns } from './ValueColumns';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Touchable } from '../ui/Touchable';

function getShareTone(share: DailyShare | null): 'muted' | 'accent' | 'caution' {
  if (!share || !isAtLeast(share.percent, HIGH_SHARE_PERCENT)) return 'muted';
  return share.isCeiling ? 'caution' : 'accent';
}

interface Props {
  row: NutrientTableRow;
  isMinor: boolean;
  onSelect: (nutrientId: string) => void;
}

export const NutrientLine = memo(function NutrientLine({
  row,
  isMinor,
  onSelect,
}: Props): ReactNode {
  const styles = useTableStyles();
  const { isSingleColumn } = useLayout();
  const { nutrient, dailyShare, withheld } = row;
  return (
    <Touchable
      label={describeTableRow(row)}
      testID={`nutrient-row-${nutrient.id}`}
      style={[layoutStyles.fill, styles.content, isMinor && styles.minorContent]}
      onPress={() => onSelect(nutrient.id)}
    >
      <View style={isSingleColumn ? styles.stackedFirstLine : styles.firstLine}>
        <AppText
          variant={isMinor ? 'body' : 'bodyStrong'}
          tone={isMinor ? 'body' : 'strong'}
          style={layoutStyles.shrink}
        >
          {nutrient.name}
        </AppText>
        <AppText variant="bodyStrong" tone={withheld ? 'caution' : 'strong'} style={styles.amount}>
          {withheld ? 'Withheld' : formatQuantity(row.portion)}
        </AppText>
      </View>
      {withheld ? (
        <Caption>{describeWithheldValue(row)}</Caption>
      ) : (
        <ValueColumns
          per100g={formatQuantity(row.per100g)}
          dryMatter={formatQuantity(row.dryMatter)}
          dailyShare={formatRowShare(row)}
          shareTone={getShareTone(dailyShare)}
        />
      )}
      <Caption>{row.lowerBoundNote}</Caption>
    </Touchable>
  );
});
