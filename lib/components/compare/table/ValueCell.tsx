import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Slot } from '@/lib/nutrition/compare/compareView';
import type { ComparisonCell } from '@/lib/nutrition/compare/comparisonRow';
import { useTheme } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';
import { radius, spacing } from '@/lib/theme/tokens';

import { CELL_GAP } from './tableLayout';
import { AppText } from '../../ui/AppText';
import { ValueBar } from '../../ui/ValueBar';
import { getSlotColor, SLOT_COLORS } from '../slotColors';

interface Props {
  slot: Slot;
  cell: ComparisonCell;
  text: string;
  /** The value's share of the day. Can be empty. */
  shareText: string;
  isSmall: boolean;
  /** Among more than two foods, the figure is centred and the highest is outlined. */
  isAmongMany: boolean;
}

export function ValueCell({ slot, cell, text, shareText, isSmall, isAmongMany }: Props): ReactNode {
  const color = getSlotColor(slot, useTheme());
  const { isHighest, fraction } = cell;
  const regularVariant = isHighest ? 'cellStrong' : 'cell';
  const markStyle = isHighest &&
    isAmongMany && { borderColor: color, backgroundColor: getTint(color) };
  return (
    <View style={[styles.cell, markStyle]}>
      <AppText
        variant={isSmall ? 'tiny' : regularVariant}
        tone={isHighest ? 'strong' : 'muted'}
        style={isAmongMany && styles.centeredText}
      >
        {text}
      </AppText>
      {shareText !== '' && (
        <AppText
          variant="tiny"
          tone={cell.dailyShare?.isCeiling ? 'caution' : 'muted'}
          style={isAmongMany && styles.centeredText}
        >
          {shareText}
        </AppText>
      )}
      {fraction !== null && <ValueBar fraction={fraction} gradient={SLOT_COLORS[slot].bar} />}
    </View>
  );
}

const BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    gap: 2,
    paddingHorizontal: CELL_GAP / 2 - BORDER_WIDTH,
    paddingTop: 1,
    paddingBottom: spacing.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.badge,
  },
  centeredText: { textAlign: 'center' },
});
