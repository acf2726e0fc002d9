import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompareBasis, Slot } from '@/lib/nutrition/compare/compareView';
import { getBasisNote } from '@/lib/nutrition/compare/comparison';
import type { Food } from '@/lib/nutrition/food';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { getTint } from '@/lib/theme/themes';
import { DENSE_PADDING, radius } from '@/lib/theme/tokens';

import { SlotBadge } from './SlotBadge';
import { SLOT_COLORS } from './slotColors';
import { describeFood } from '../common/describeFood';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export interface SlotContent {
  food: Food | undefined;
  sourceLabel: string | null;
  /** The slot names a food that this catalog lacks. */
  isUnavailable: boolean;
}

interface Props extends SlotContent {
  slot: Slot;
  basis: CompareBasis;
  onPress: () => void;
}

export function SlotCard({
  slot,
  food,
  sourceLabel,
  isUnavailable,
  basis,
  onPress,
}: Props): ReactNode {
  const color = SLOT_COLORS[slot].bar[0];
  const note = isUnavailable ? 'The chosen food is unavailable' : food && getBasisNote(food, basis);
  return (
    <Touchable
      label={[`Food ${slot}: ${food?.name ?? 'choose a food'}`, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.card,
        { borderColor: color },
        food ? { backgroundColor: getTint(color) } : styles.empty,
      ]}
    >
      <View style={[layoutStyles.row, styles.header]}>
        <SlotBadge slot={slot} />
        <View style={layoutStyles.fill}>
          <Caption>{sourceLabel}</Caption>
        </View>
        <Icon name={food ? 'chevron-down' : 'add'} size={16} />
      </View>
      <AppText variant="name" tone={food ? 'strong' : 'muted'}>
        {food?.title ?? 'Choose a food'}
      </AppText>
      <Caption>{food && describeFood(food)}</Caption>
      <Caption variant="captionStrong" tone={food && basis === 'serving' ? 'body' : 'caution'}>
        {note}
      </Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 92,
    justifyContent: 'flex-start',
    padding: DENSE_PADDING,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  empty: { borderStyle: 'dashed' },
  header: { marginBottom: 6 },
});
