import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from './AppText';
import { Caption } from './Caption';

const WIDE_COLUMN_SCALE = 1.5;

export interface TableColumn {
  title: string;
  width: number;
}

interface Props {
  columns: readonly TableColumn[];
  name: string;
  /** One for each column, or a note that replaces them all. */
  cells: readonly ReactNode[] | string;
}

/** A name and its cells on one line; on two for small phones; as a labelled list for large text. */
export function TableRow({ columns, name, cells }: Props): ReactNode {
  const { isCompact, isSingleColumn, isWide, fontScale } = useLayout();
  const columnScale = Math.max(fontScale, isWide ? WIDE_COLUMN_SCALE : 1);
  const isNote = typeof cells === 'string';
  const isStacked = isSingleColumn || (isCompact && !isNote);

  function renderCell(cell: ReactNode, index: number): ReactNode {
    const { title, width } = columns[index];
    if (isSingleColumn) {
      return (
        <View key={index} style={layoutStyles.spread}>
          <Caption style={layoutStyles.shrink}>{title}</Caption>
          <View style={styles.listCell}>{cell}</View>
        </View>
      );
    }
    return (
      <View key={index} style={isCompact ? { flex: width } : { width: width * columnScale }}>
        {cell}
      </View>
    );
  }

  return (
    <View style={[styles.row, !isStacked && styles.line]}>
      <AppText
        variant="small"
        tone={isNote ? 'muted' : 'body'}
        style={!isStacked && layoutStyles.fill}
      >
        {name}
      </AppText>
      {isNote ? (
        <Caption>{cells}</Caption>
      ) : (
        <View style={!isSingleColumn && [styles.line, isStacked && styles.topAligned]}>
          {cells.map(renderCell)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: DENSE_PADDING, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  topAligned: { alignItems: 'flex-start' },
  listCell: { minWidth: '50%', marginLeft: 'auto' },
});
