import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  exceedsDryMatter,
  OVER_100_PERCENT_NOTE,
  type NutrientTable,
} from '@/lib/nutrition/detail/nutrientTable';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { SearchField } from '../ui/SearchField';
import { TextButton } from '../ui/TextButton';

interface Props {
  table: NutrientTable;
  query: string;
  showsAllNutrients: boolean;
  onChangeQuery: (query: string) => void;
  onToggleAllFolds: () => void;
}

export function NutrientControls({
  table,
  query,
  showsAllNutrients,
  onChangeQuery,
  onToggleAllFolds,
}: Props): ReactNode {
  return (
    <View style={styles.controls}>
      <View style={layoutStyles.spread}>
        <AppText variant="heading" tone="strong" headingLevel={2}>
          Nutrients
        </AppText>
        <TextButton
          text={showsAllNutrients ? 'Collapse all' : 'Expand all'}
          onPress={onToggleAllFolds}
        />
      </View>
      <SearchField
        label="Filter nutrients"
        placeholder="Filter: iron, B12, omega-3…"
        value={query}
        onChangeText={onChangeQuery}
      />
      {table.rows.some(exceedsDryMatter) && (
        <Caption tone="caution">{OVER_100_PERCENT_NOTE}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.xs, paddingBottom: DENSE_PADDING } });
