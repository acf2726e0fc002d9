import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius, spacing, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { SlotCard } from './SlotCard';
import type { SlotContent, SlotProps } from './slotContent';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const SWAP_FACE_SIZE = 32;
/** The swap button overlaps both cards by this much, which leaves their width to the titles. */
const SWAP_OVERLAP = (TOUCH_TARGET - spacing.md) / 2;

interface Props extends SlotProps {
  slots: readonly SlotContent[];
  onSwap: () => void;
}

export function SlotPair({ slots, onSwap, ...slotProps }: Props): ReactNode {
  const styles = useStyles();
  const { isSingleColumn } = useLayout();
  const hasAmounts = slots.every(({ food }) => food);
  const [cardA, cardB] = slots.map((content) => (
    <SlotCard key={content.slot} content={content} hasAmount={hasAmounts} {...slotProps} />
  ));
  return (
    <View style={!isSingleColumn && styles.row}>
      {cardA}
      <Touchable
        label="Swap foods"
        disabled={slots.every((content) => !content.food)}
        onPress={onSwap}
        style={[styles.swap, isSingleColumn ? styles.verticalSwap : styles.horizontalSwap]}
      >
        <View style={styles.swapFace}>
          <Icon
            name={isSingleColumn ? 'swap-vertical' : 'swap-horizontal'}
            size={18}
            tone="strong"
          />
        </View>
      </Touchable>
      {cardB}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row' },
  swap: { zIndex: 1, width: TOUCH_TARGET, alignItems: 'center', borderRadius: radius.pill },
  horizontalSwap: { alignSelf: 'flex-start', marginTop: 10, marginHorizontal: -SWAP_OVERLAP },
  verticalSwap: { alignSelf: 'center', marginVertical: -SWAP_OVERLAP },
  swapFace: {
    width: SWAP_FACE_SIZE,
    height: SWAP_FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: radius.pill,
    backgroundColor: theme.isDark ? theme.raised : theme.card,
  },
}));
