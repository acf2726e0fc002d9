import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompareBasis, Slot } from '@/lib/nutrition/compare/compareView';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useLayout } from '@/lib/theme/useLayout';

import { SlotCard, type SlotContent } from './SlotCard';
import { IconButton } from '../ui/IconButton';

interface Props {
  slots: Record<Slot, SlotContent>;
  basis: CompareBasis;
  onPick: (slot: Slot) => void;
  onSwap: () => void;
}

export function SlotPair({ slots, basis, onPick, onSwap }: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  const renderSlot = (slot: Slot): ReactNode => (
    <View style={!isSingleColumn && layoutStyles.fill}>
      <SlotCard slot={slot} basis={basis} onPress={() => onPick(slot)} {...slots[slot]} />
    </View>
  );
  return (
    <View style={!isSingleColumn && styles.row}>
      {renderSlot('A')}
      <View style={styles.swap}>
        <IconButton
          icon={isSingleColumn ? 'swap-vertical' : 'swap-horizontal'}
          label="Swap foods"
          disabled={!slots.A.food && !slots.B.food}
          onPress={onSwap}
        />
      </View>
      {renderSlot('B')}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, swap: { alignSelf: 'center' } });
