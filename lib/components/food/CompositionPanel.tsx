import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasBasis } from '@/lib/nutrition/basis';
import {
  COMPONENT_LABELS,
  getComposition,
  MACRO_IDS,
  type ComponentId,
} from '@/lib/nutrition/detail/composition';
import {
  findTableRow,
  type NutrientTable,
  type NutrientTableRow,
} from '@/lib/nutrition/detail/nutrientTable';
import { formatPortionWeight } from '@/lib/nutrition/detail/portion';
import {
  formatQuantity,
  formatQuantityPrefix,
  formatQuantityValue,
  MISSING_VALUE_TEXT,
} from '@/lib/nutrition/quantity';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { compositionColors } from '@/lib/theme/themes';
import { radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { CompositionRing } from './CompositionRing';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Panel } from '../ui/Panel';
import { QuantityText } from '../ui/QuantityText';

const RING_SIZE = 116;
const COMPACT_RING_SIZE = 96;

function describeMissingValue(row: NutrientTableRow | undefined): string {
  return row?.withheld ? 'Withheld' : 'Not measured';
}

function EnergyValue({ table }: { table: NutrientTable }): ReactNode {
  const row = findTableRow(table, 'energy');
  const energy = row?.portion;
  const valueText = energy ? formatQuantityValue(energy) : MISSING_VALUE_TEXT;
  const description = energy
    ? `${formatQuantity(energy)} in ${formatPortionWeight(table.portion)}`
    : describeMissingValue(row);
  return (
    <View accessible role="group" aria-label={`Energy, ${description}`} style={styles.energy}>
      <Caption>{energy && formatQuantityPrefix(energy).trim()}</Caption>
      <AppText variant={valueText.length > 4 ? 'value' : 'largeValue'} tone="strong">
        {valueText}
      </AppText>
      <Caption>{energy?.unit ?? 'Energy'}</Caption>
    </View>
  );
}

function ComponentValue({ id, table }: { id: ComponentId; table: NutrientTable }): ReactNode {
  const { isSingleColumn, fontScale } = useLayout();
  const row = findTableRow(table, id);
  const isMoisture = id === 'water';
  const quantity = isMoisture ? row?.per100g && { ...row.per100g, unit: '%' } : row?.portion;
  return (
    <View
      accessible
      style={[
        styles.cell,
        fontScale <= 1 && styles.fixedCell,
        isSingleColumn && styles.stackedCell,
      ]}
    >
      <View style={styles.label}>
        <View style={[styles.dot, { backgroundColor: compositionColors[id] }]} />
        <Caption>{isMoisture ? 'Moisture' : COMPONENT_LABELS[id]}</Caption>
      </View>
      {quantity ? (
        <QuantityText quantity={quantity} />
      ) : (
        <AppText variant="small">{describeMissingValue(row)}</AppText>
      )}
    </View>
  );
}

/** The portion's energy and macros, and the food's moisture, beside a ring of its parts by weight. */
export function CompositionPanel({ table }: { table: NutrientTable }): ReactNode {
  const { food } = table;
  const { isSingleColumn, isCompact, fontScale } = useLayout();
  const ringSize = (isCompact ? COMPACT_RING_SIZE : RING_SIZE) * fontScale;
  return (
    <Panel>
      <View style={isSingleColumn ? styles.stacked : styles.line}>
        <CompositionRing parts={getComposition(food)} size={ringSize}>
          <EnergyValue table={table} />
        </CompositionRing>
        {/* Yoga resolves a cell's percentage `minWidth` against the grid's parent. */}
        <View style={isSingleColumn ? styles.stackedGrid : layoutStyles.fill}>
          <View style={styles.grid}>
            {([...MACRO_IDS, 'water'] as const).map((id) => (
              <ComponentValue key={id} id={id} table={table} />
            ))}
          </View>
        </View>
      </View>
      {!hasBasis(food, 'dry') && (
        <View>
          <AppText variant="bodyStrong" tone="caution">
            DMB unavailable
          </AppText>
          <Caption>
            {food.moistureG === null
              ? 'Without a moisture value, there is no dry matter basis (DMB).'
              : 'This is almost pure water, so a dry matter basis (DMB) would mislead.'}
          </Caption>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { alignItems: 'center', gap: spacing.md },
  energy: { alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  stackedGrid: { alignSelf: 'stretch' },
  cell: { minWidth: '50%', paddingRight: spacing.xs },
  // Not for enlarged text, whose words would break in a cell that cannot grow.
  fixedCell: { width: '50%' },
  stackedCell: { width: '100%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
