import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  describeAmount,
  describeWeight,
  type ComparedFood,
} from '@/lib/nutrition/compare/comparedFood';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing, TOUCH_TARGET } from '@/lib/theme/tokens';

import type { SlotProps } from './slotContent';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface Props extends Pick<SlotProps, 'basis' | 'onEditPortion'> {
  food: ComparedFood;
  showsMeasure: boolean;
  style?: StyleProp<ViewStyle>;
}

/** How much of a food is compared. On the serving basis, a press edits it. */
export function SlotAmount({ food, basis, showsMeasure, style, onEditPortion }: Props): ReactNode {
  const text = showsMeasure ? describeAmount(food, basis) : describeWeight(food, basis);
  if (basis !== 'serving') {
    return (
      <AppText
        variant="captionStrong"
        tone={food.grams === null ? 'caution' : 'muted'}
        style={style}
      >
        {text}
      </AppText>
    );
  }
  return (
    <Touchable
      label={`Portion of ${food.label}: ${describeAmount(food, basis)}`}
      onPress={() => onEditPortion(food)}
      style={[styles.line, style]}
    >
      <AppText variant="captionStrong" tone="accent" style={layoutStyles.shrink}>
        {text}
      </AppText>
      <Icon name="pencil" size={14} tone="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
