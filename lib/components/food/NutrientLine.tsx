import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDailyValuePercent } from '@/lib/nutrition/dailyValues';
import type { NutrientTableRow } from '@/lib/nutrition/detail/nutrientTable';
import { formatQuantity } from '@/lib/nutrition/quantity';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius } from '@/lib/theme/tokens';

import { TableCell } from '../ui/TableCell';
import { TableRow, type TableColumn } from '../ui/TableRow';
import { Touchable } from '../ui/Touchable';

function describeRow(row: NutrientTableRow): string {
  const { nutrient, per100g, dryMatter, portion, dailyValuePercent } = row;
  if (!per100g) return `${nutrient.name}: not measured`;
  const values = [
    `${formatQuantity(per100g)} per 100 g`,
    dryMatter && `${formatQuantity(dryMatter)} on dry matter`,
    `${formatQuantity(portion)} in the portion`,
    dailyValuePercent !== null &&
      `${formatDailyValuePercent(dailyValuePercent)} of the Daily Value`,
  ];
  return `${nutrient.name}: ${values.filter(Boolean).join(', ')}`;
}

function DailyValue({ percent }: { percent: number }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <TableCell variant="caption" tone="accent">
        {formatDailyValuePercent(percent)} DV
      </TableCell>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${Math.min(100, percent)}%` }]} />
      </View>
    </>
  );
}

function renderCells({
  per100g,
  dryMatter,
  portion,
  dailyValuePercent,
}: NutrientTableRow): ReactNode[] {
  return [
    <TableCell key="eaten" variant="cellStrong" tone="strong">
      {formatQuantity(per100g)}
    </TableCell>,
    <TableCell key="dry" tone="muted">
      {formatQuantity(dryMatter)}
    </TableCell>,
    <View key="portion">
      <TableCell>{formatQuantity(portion)}</TableCell>
      {dailyValuePercent !== null && <DailyValue percent={dailyValuePercent} />}
    </View>,
  ];
}

interface Props {
  row: NutrientTableRow;
  columns: readonly TableColumn[];
  onSelect: (row: NutrientTableRow) => void;
}

export function NutrientLine({ row, columns, onSelect }: Props): ReactNode {
  return (
    <Touchable
      label={describeRow(row)}
      testID={`nutrient-row-${row.nutrient.id}`}
      onPress={() => onSelect(row)}
    >
      <TableRow
        columns={columns}
        name={row.nutrient.name}
        cells={row.per100g ? renderCells(row) : 'Not measured'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    width: 48,
    height: 3,
    alignSelf: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: theme.outline,
  },
  fill: { height: '100%', backgroundColor: theme.accentFill },
}));
