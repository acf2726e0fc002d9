import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

export function AddFoodButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label="Add a food" onPress={onPress} style={styles.target}>
      <View style={styles.face}>
        <Icon name="add" size={16} tone="accent" />
        <AppText variant="captionStrong" tone="accent">
          Add a food
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  target: { borderRadius: radius.pill },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: DENSE_PADDING,
    borderRadius: radius.pill,
    backgroundColor: getTint(theme.text.accent),
  },
}));
