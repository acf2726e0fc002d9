import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { explainTable, type ComparisonTable } from '@/lib/nutrition/compare/comparisonTable';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { Caption } from '../../ui/Caption';
import { StatusMessage } from '../../ui/StatusMessage';

function EmptyTable({ table: { comparison, options } }: { table: ComparisonTable }): ReactNode {
  const hasMatch = comparison
    .listRows()
    .some((row) => options.matchingIds?.has(row.nutrient.id) ?? true);
  return hasMatch ? (
    <StatusMessage
      icon="git-compare-outline"
      title="No differences of 10% or more"
      message="Turn the switch off to see the smaller ones."
    />
  ) : (
    <StatusMessage
      icon="search-outline"
      title="No nutrients found"
      message="Try another name. It may not have been measured in any of these foods."
    />
  );
}

export function TableFooter({ table }: { table: ComparisonTable }): ReactNode {
  const { height } = useLayout();
  // A short list of matches would otherwise pull the filter field down behind the keyboard.
  const minHeight = table.options.matchingIds ? height * 0.7 : 0;
  return (
    <View style={{ minHeight }}>
      {table.rows.length === 0 ? (
        <EmptyTable table={table} />
      ) : (
        <Caption style={styles.note}>{explainTable(table.comparison)}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: DENSE_PADDING, paddingHorizontal: spacing.xs },
});
