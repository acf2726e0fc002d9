import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeDailyShare, formatDailyShare } from '@/lib/nutrition/dailyShare';
import {
  listHighLimitedRows,
  listRichestRows,
  MIN_RICHEST_PERCENT,
} from '@/lib/nutrition/detail/highlights';
import type { NutrientTable, NutrientTableRow } from '@/lib/nutrition/detail/nutrientTable';
import { formatQuantity } from '@/lib/nutrition/quantity';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { DailyShareBar } from './DailyShareBar';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';

/** Both lists together fit the first view with this many rows. */
const MAX_ROW_COUNT = 5;
const MIN_RICHEST_COUNT = 3;

interface RowProps {
  row: NutrientTableRow;
  isLimited: boolean;
  onSelect: (nutrientId: string) => void;
}

function HighlightRow({ row, isLimited, onSelect }: RowProps): ReactNode {
  const { isSingleColumn } = useLayout();
  const { nutrient, dailyShare } = row;
  const amountText = formatQuantity(row.portion);
  const labelParts = [nutrient.name, amountText, dailyShare && describeDailyShare(dailyShare)];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => onSelect(nutrient.id)}
    >
      <View style={layoutStyles.spread}>
        <AppText
          variant="bodyStrong"
          tone="strong"
          style={isSingleColumn ? styles.stackedName : layoutStyles.fill}
        >
          {nutrient.name}
        </AppText>
        {dailyShare && (
          <AppText variant="small" tone="muted">
            {amountText}
          </AppText>
        )}
        <AppText variant="bodyStrong" tone={isLimited ? 'caution' : 'strong'} style={styles.share}>
          {dailyShare ? formatDailyShare(dailyShare) : amountText}
        </AppText>
      </View>
      {dailyShare && <DailyShareBar share={dailyShare} />}
    </Touchable>
  );
}

function ListHeading({ title, scale }: { title: string; scale: string | null }): ReactNode {
  return (
    <View style={layoutStyles.spread}>
      <AppText variant="label" tone="muted" headingLevel={2}>
        {title}
      </AppText>
      <Caption>{scale}</Caption>
    </View>
  );
}

interface Props {
  table: NutrientTable;
  onSelect: (nutrientId: string) => void;
}

/** What the portion is richest in, and what it is high in that people limit. */
export function HighlightsPanel({ table, onSelect }: Props): ReactNode {
  const limitedRows = listHighLimitedRows(table);
  const richestCount = Math.max(MIN_RICHEST_COUNT, MAX_ROW_COUNT - limitedRows.length);
  const richestRows = listRichestRows(table.rows, richestCount);
  const renderRows = (rows: NutrientTableRow[], isLimited: boolean): ReactNode =>
    rows.map((row) => (
      <HighlightRow key={row.nutrient.id} row={row} isLimited={isLimited} onSelect={onSelect} />
    ));

  return (
    <Panel style={styles.panel}>
      <View>
        <ListHeading title="Richest in" scale={richestRows.length > 0 ? 'Of your day' : null} />
        {renderRows(richestRows, false)}
        {richestRows.length === 0 && (
          <AppText style={styles.emptyText}>
            {`No measured vitamin, mineral, fiber or protein reaches ${MIN_RICHEST_PERCENT}% of your day in this portion.`}
          </AppText>
        )}
      </View>
      {limitedRows.length > 0 && (
        <View>
          <ListHeading title="High in" scale={limitedRows[0].dailyShare && 'Of your daily limit'} />
          {renderRows(limitedRows, true)}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: DENSE_PADDING },
  row: { gap: spacing.xs, paddingVertical: 6 },
  stackedName: { width: '100%' },
  share: { minWidth: 40, textAlign: 'right' },
  emptyText: { paddingVertical: spacing.xs },
});
