import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/lib/nutrition/numbers';
import type { TableDetails } from '@/lib/nutrition/table';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Tag } from '../ui/Tag';

/** One food table, with its edition, its counts and the credit that its source asks for. */
export function TableSummary({ table }: { table: TableDetails }): ReactNode {
  return (
    <View accessible testID={`table-${table.id}`} style={styles.summary}>
      <View>
        <AppText variant="name" tone="strong">
          {table.name}
        </AppText>
        <AppText variant="small">{table.edition}</AppText>
      </View>
      <View style={layoutStyles.tags}>
        <Tag text={formatCount(table.foodCount, 'food')} />
        <Tag text={formatCount(table.nutrientCount, 'nutrient')} />
      </View>
      <Caption>{table.credit}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm, padding: spacing.md } });
