import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from '../ui/AppText';

export const COLUMN_TITLES = {
  per100g: 'Per 100 g',
  dryMatter: 'Dry matter',
  dailyShare: 'Of day',
};

interface Props {
  per100g: string;
  dryMatter: string;
  dailyShare: string | null;
  shareTone?: 'muted' | 'accent' | 'caution';
}

/** The second line of a table row or heading. With large text it is a labelled list. */
export function ValueColumns({
  per100g,
  dryMatter,
  dailyShare,
  shareTone = 'muted',
}: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  const renderCell = (column: keyof typeof COLUMN_TITLES, text: string): ReactNode => (
    <AppText
      variant="cell"
      tone={column === 'dailyShare' ? shareTone : 'muted'}
      style={!isSingleColumn && styles[column]}
    >
      {isSingleColumn ? `${COLUMN_TITLES[column]}: ${text}` : text}
    </AppText>
  );
  return (
    <View style={!isSingleColumn && styles.line}>
      {renderCell('per100g', per100g)}
      {renderCell('dryMatter', dryMatter)}
      {dailyShare !== null && renderCell('dailyShare', dailyShare)}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  per100g: { minWidth: '32%' },
  dryMatter: { flexGrow: 1 },
  dailyShare: { marginLeft: 'auto' },
});
