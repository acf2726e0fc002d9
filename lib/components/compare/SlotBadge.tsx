import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Slot } from '@/lib/nutrition/compare/compareView';

import { SLOT_COLORS } from './slotColors';
import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';

const SIZE = 22;

/** A circle for A and a square for B, like their markers on the radar. */
export function SlotBadge({ slot }: { slot: Slot }): ReactNode {
  return (
    <View style={styles.badge}>
      <GradientFill gradient={SLOT_COLORS[slot].fill} borderRadius={slot === 'A' ? SIZE / 2 : 5} />
      <AppText variant="tiny" tone="onAccent">
        {slot}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
