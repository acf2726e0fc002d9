import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describePortion } from '@/lib/nutrition/basis';
import type { Food, Serving } from '@/lib/nutrition/food';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, radius, spacing, TOUCH_TARGET } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  text: string;
  food: Food | null;
  portion: Serving | null;
  assumptions: readonly string[];
  isConfirmed: boolean;
  onToggle: () => void;
  onEdit: () => void;
}

function describeCaution({ food, portion, assumptions }: Props): string {
  if (!food) return 'No food found. Tap to choose one.';
  return portion ? assumptions.join(' ') : 'No weight. Tap to set one.';
}

/** A pasted line, and the food and weight that it was read as. */
export function PastedLineRow(props: Props): ReactNode {
  const { text, food, portion, isConfirmed, onToggle, onEdit } = props;
  const details = joinDetails([portion && describePortion(portion), food?.subtitle]);
  const caution = describeCaution(props);
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isConfirmed}
        label={`Confirm ${text}`}
        style={styles.checkbox}
        onPress={portion ? onToggle : onEdit}
      >
        <Icon
          name={isConfirmed ? 'checkbox' : 'square-outline'}
          tone={isConfirmed ? 'accent' : 'muted'}
          size={24}
        />
      </Touchable>
      <Touchable
        label={`Change ${joinDetails([text, food?.title, details, caution])}`}
        style={styles.content}
        onPress={onEdit}
      >
        <View style={layoutStyles.fill}>
          <Caption numberOfLines={3}>{`“${text}”`}</Caption>
          {food && (
            <AppText variant="name" tone="strong">
              {food.title}
            </AppText>
          )}
          <Caption tone="body">{details}</Caption>
          <Caption tone={isConfirmed ? 'muted' : 'caution'}>{caution}</Caption>
        </View>
        <Icon name="chevron-forward" tone="muted" size={16} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: {
    width: TOUCH_TARGET + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  content: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: DENSE_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
});
