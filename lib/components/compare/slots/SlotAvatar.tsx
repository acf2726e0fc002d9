import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius } from '@/lib/theme/tokens';

import type { SlotContent } from './slotContent';
import { FoodIcon } from '../../common/FoodIcon';
import { Icon } from '../../ui/Icon';
import { SlotBadge } from '../SlotBadge';

const ICON_SIZE = 38;
const BADGE_OVERHANG = 8;

/** The food's icon, with its slot's letter on the corner. */
export function SlotAvatar({ slot, food }: Pick<SlotContent, 'slot' | 'food'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {food ? (
        <FoodIcon food={food} size={ICON_SIZE} />
      ) : (
        <View style={styles.placeholder}>
          <Icon name="add" size={22} />
        </View>
      )}
      <SlotBadge slot={slot} style={styles.badge} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: { width: ICON_SIZE + BADGE_OVERHANG },
  placeholder: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: theme.raised,
  },
  badge: { position: 'absolute', right: 0, bottom: -BADGE_OVERHANG / 2 },
}));
