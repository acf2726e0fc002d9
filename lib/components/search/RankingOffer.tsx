import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  nutrientName: string;
  isLowestFirst: boolean;
  onPress: () => void;
}

/** The first result for a query that names a nutrient. */
export function RankingOffer({ nutrientName, isLowestFirst, onPress }: Props): ReactNode {
  const detail = `Rank foods, ${isLowestFirst ? 'lowest' : 'highest'} first`;
  return (
    <Touchable
      label={`${nutrientName}: ${detail}`}
      testID="search-ranking"
      onPress={onPress}
      style={styles.card}
    >
      <GradientFill borderRadius={radius.card} />
      <Icon name="podium" size={26} tone="onAccent" />
      <View style={layoutStyles.fill}>
        <AppText variant="heading" tone="onAccent">
          {nutrientName}
        </AppText>
        <AppText variant="small" tone="onAccent">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" tone="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: DENSE_PADDING,
    marginVertical: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
  },
});
