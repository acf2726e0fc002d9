import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Slot } from '@/lib/nutrition/compare/compareView';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { SlotAmount } from './SlotAmount';
import { SlotAvatar } from './SlotAvatar';
import { getSlotLabel, type SlotContent, type SlotProps } from './slotContent';
import { AppText } from '../../ui/AppText';
import { Caption } from '../../ui/Caption';
import { IconButton } from '../../ui/IconButton';
import { RowGroup } from '../../ui/RowGroup';
import { Touchable } from '../../ui/Touchable';

const MAX_AMOUNT_WIDTH = 80;

interface Props extends SlotProps {
  slots: readonly SlotContent[];
  onRemove: (slot: Slot) => void;
}

/** The slots of more than two foods, one row each. */
export function SlotList({ slots, onPick, onRemove, ...amountProps }: Props): ReactNode {
  const { isSingleColumn, fontScale } = useLayout();
  const amountStyle = isSingleColumn
    ? styles.stackedAmount
    : { maxWidth: MAX_AMOUNT_WIDTH * fontScale };

  function renderRow(content: SlotContent): ReactNode {
    const { slot, food, title, detail, compared } = content;
    return (
      <View key={food?.id ?? detail} style={[styles.row, isSingleColumn && styles.wrappedRow]}>
        <Touchable
          label={getSlotLabel(content)}
          onPress={() => onPick(slot)}
          style={[styles.button, isSingleColumn ? styles.fullWidth : layoutStyles.fill]}
        >
          <SlotAvatar slot={slot} food={food} />
          <View style={layoutStyles.fill}>
            <AppText
              variant="bodyStrong"
              tone={food ? 'strong' : 'caution'}
              numberOfLines={isSingleColumn ? undefined : 2}
            >
              {title}
            </AppText>
            <Caption numberOfLines={isSingleColumn ? undefined : 1}>{detail}</Caption>
          </View>
        </Touchable>
        {compared && amountProps.basis !== 'eaten' && (
          <SlotAmount food={compared} showsMeasure={false} style={amountStyle} {...amountProps} />
        )}
        <IconButton
          icon="close"
          tone="muted"
          label={`Remove ${compared?.label ?? title}`}
          onPress={() => onRemove(slot)}
        />
      </View>
    );
  }

  return <RowGroup>{slots.map(renderRow)}</RowGroup>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrappedRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: DENSE_PADDING,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
  },
  fullWidth: { width: '100%', paddingTop: spacing.sm },
  stackedAmount: { flex: 1, justifyContent: 'flex-start', paddingLeft: DENSE_PADDING },
});
