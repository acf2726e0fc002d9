import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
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
  /** Reserves the amount's line, so that nothing moves when the comparison loads or changes. */
  hasAmount: boolean;
}

export function SlotCard({ content, hasAmount, onPick, ...amountProps }: Props): ReactNode {
  const { slot, food, title, detail, compared } = content;
  const { isCompact, isSingleColumn } = useLayout();
  const { isDark, card } = useTheme();
  const [color] = SLOT_COLORS[slot].bar;
  const fillStyle = { backgroundColor: isDark ? getTint(color) : card };
  return (
    <View
      style={[
        styles.card,
        !isSingleColumn && layoutStyles.fill,
        { borderColor: color },
        food ? fillStyle : styles.empty,
      ]}
    >
      <Touchable label={getSlotLabel(content)} onPress={() => onPick(slot)} style={styles.button}>
        <SlotAvatar slot={slot} food={food} />
        <AppText
          variant={isCompact ? 'bodyStrong' : 'name'}
          tone={food ? 'strong' : 'muted'}
          style={styles.title}
        >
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
  // Android keeps drawing a `borderStyle` that is removed.
  card: { borderWidth: 1, borderStyle: 'solid', borderRadius: radius.card },
  empty: { borderStyle: 'dashed' },
  button: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    padding: DENSE_PADDING,
    paddingBottom: spacing.sm,
    borderRadius: radius.card,
  },
  title: { marginTop: 10 },
  footer: { minHeight: TOUCH_TARGET + 1, justifyContent: 'center', borderTopWidth: 1 },
  amount: { paddingHorizontal: DENSE_PADDING },
});
