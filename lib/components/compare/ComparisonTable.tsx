import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SLOTS, type Slot } from '@/lib/nutrition/compare/compareView';
import {
  listVisibleRows,
  type Comparison,
  type ComparisonRow,
} from '@/lib/nutrition/compare/comparison';
import { formatDifference, isSignificant } from '@/lib/nutrition/compare/difference';
import { groupByCategory } from '@/lib/nutrition/groupByCategory';
import { formatQuantity } from '@/lib/nutrition/quantity';

import { SLOT_COLORS } from './slotColors';
import { StatusMessage } from '../ui/StatusMessage';
import { TableCell } from '../ui/TableCell';
import { TableRow } from '../ui/TableRow';
import { TableSection } from '../ui/TableSection';
import { ValueBar } from '../ui/ValueBar';

function renderValueCell({ quantities, largerSlot }: ComparisonRow, slot: Slot): ReactNode {
  const quantity = quantities[slot];
  const isLarger = largerSlot === slot;
  const largerValue =
    quantities.A && quantities.B && Math.max(quantities.A.value, quantities.B.value);
  return (
    <>
      <TableCell variant={isLarger ? 'cellStrong' : 'cell'} tone={isLarger ? 'strong' : 'muted'}>
        {formatQuantity(quantity)}
      </TableCell>
      {quantity && largerValue ? (
        <ValueBar fraction={quantity.value / largerValue} gradient={SLOT_COLORS[slot].bar} />
      ) : null}
    </>
  );
}

function renderCells(row: ComparisonRow): ReactNode[] {
  return [
    ...SLOTS.map((slot) => renderValueCell(row, slot)),
    <TableCell key="difference" tone={isSignificant(row.differencePercent) ? 'strong' : 'muted'}>
      {formatDifference(row.differencePercent)}
    </TableCell>,
  ];
}

function describeRow({ labels }: Comparison, row: ComparisonRow): string {
  const parts = SLOTS.map((slot) => {
    const quantity = row.quantities[slot];
    return `${labels[slot]} ${quantity ? formatQuantity(quantity) : 'no value'}`;
  });
  if (row.differencePercent !== null)
    parts.push(`difference ${formatDifference(row.differencePercent)}`);
  return `${row.nutrient.name}: ${parts.join('; ')}`;
}

function getColumnTitle({ foods }: Comparison, slot: Slot): string {
  const { title, subtitle } = foods[slot];
  return foods.A.title === foods.B.title && subtitle !== '' ? subtitle : title;
}

interface Props {
  comparison: Comparison;
  significantOnly: boolean;
}

export const ComparisonTable = memo(function ComparisonTable({
  comparison,
  significantOnly,
}: Props): ReactNode {
  const rows = listVisibleRows(comparison, significantOnly);
  const width = comparison.basis === 'dry' ? 92 : 80;
  const columns = [
    ...SLOTS.map((slot) => ({ title: `${slot} · ${getColumnTitle(comparison, slot)}`, width })),
    { title: 'Diff.', width: 46 },
  ];

  if (rows.length === 0) {
    return (
      <StatusMessage
        icon="git-compare-outline"
        title="No differences of 10% or more"
        message="Turn the switch off to see every nutrient."
      />
    );
  }
  return groupByCategory(rows, (row) => row.nutrient).map(({ title, items }) => (
    <TableSection key={title} title={title} columns={columns}>
      {items.map((row) => (
        <View
          key={row.nutrient.id}
          accessible
          role="group"
          aria-label={describeRow(comparison, row)}
          testID={`nutrient-row-${row.nutrient.id}`}
        >
          <TableRow columns={columns} name={row.nutrient.name} cells={renderCells(row)} />
        </View>
      ))}
    </TableSection>
  ));
});
