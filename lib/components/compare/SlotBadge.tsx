import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Slot } from '@/lib/nutrition/compare/compareView';
import { hasRoundMarker } from '@/lib/nutrition/compare/radarGeometry';

import { SLOT_COLORS } from './slotColors';
import { AppText } from '../ui/AppText';
import { getGradientStyle } from '../ui/getGradientStyle';

const SIZE = 20;

interface Props {
  slot: Slot;
  style?: StyleProp<ViewStyle>;
}

/** The slot's letter, on the shape of its markers on the radar. */
export function SlotBadge({ slot, style }: Props): ReactNode {
  return (
    <View
      style={[
        styles.badge,
        hasRoundMarker(slot) && styles.round,
        style,
        getGradientStyle(SLOT_COLORS[slot].fill),
      ]}
    >
      <AppText variant="tiny" tone="onAccent">
        {slot}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
  },
  round: { borderRadius: SIZE / 2 },
});
