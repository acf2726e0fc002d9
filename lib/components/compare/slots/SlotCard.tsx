import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';
import { DENSE_PADDING, radius, spacing, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { SlotAmount } from './SlotAmount';
import { SlotAvatar } from './SlotAvatar';
import { getSlotLabel, type SlotContent, type SlotProps } from './slotContent';
import { AppText } from '../../ui/AppText';
import { Caption } from '../../ui/Caption';
import { Touchable } from '../../ui/Touchable';
import { SLOT_COLORS } from '../slotColors';

interface Props extends SlotProps {
  content: SlotContent;
  /** Reserves the amount's line, so that nothing moves when the comparison has loaded. */
  hasAmount: boolean;
}

export function SlotCard({ content, hasAmount, onPick, ...amountProps }: Props): ReactNode {
  const { slot, food, title, detail, compared } = content;
  const { isCompact } = useLayout();
  const { isDark, card } = useTheme();
  const [color] = SLOT_COLORS[slot].bar;
  const fillStyle = { backgroundColor: isDark ? getTint(color) : card };
  return (
    <View style={[styles.card, { borderColor: color }, food ? fillStyle : styles.empty]}>
      <Touchable label={getSlotLabel(content)} onPress={() => onPick(slot)} style={styles.button}>
        <View style={styles.header}>
          <SlotAvatar slot={slot} food={food} />
        </View>
        <AppText variant={isCompact ? 'bodyStrong' : 'name'} tone={food ? 'strong' : 'muted'}>
          {title}
        </AppText>
        <Caption numberOfLines={2}>{detail}</Caption>
      </Touchable>
      {hasAmount && (
        <View style={[styles.footer, { borderTopColor: getTint(color) }]}>
          {compared && (
            <SlotAmount food={compared} showsMeasure style={styles.amount} {...amountProps} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderWidth: 1, borderRadius: radius.card },
  empty: { borderStyle: 'dashed' },
  button: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    padding: DENSE_PADDING,
    paddingBottom: spacing.sm,
    borderRadius: radius.card,
  },
  header: { marginBottom: 10 },
  footer: { minHeight: TOUCH_TARGET + 1, borderTopWidth: 1 },
  amount: { paddingHorizontal: DENSE_PADDING },
});
