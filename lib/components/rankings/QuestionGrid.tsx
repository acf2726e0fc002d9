import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FoodGroup } from '@/lib/nutrition/food';
import { QUESTIONS, type QuestionId } from '@/lib/nutrition/ranking/questions';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { IconTile, type TileIconName } from '../common/IconTile';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';

const ICONS: Record<QuestionId, { name: TileIconName; group: FoodGroup }> = {
  'for-you': { name: 'account-heart', group: 'other' },
  'all-round': { name: 'trophy', group: 'grain' },
  'all-round-korea': { name: 'trophy', group: 'grain' },
  'lean-protein': { name: 'scale-balance', group: 'other' },
  iron: { name: 'water', group: 'meat' },
  bones: { name: 'bone', group: 'dairy' },
  fiber: { name: 'sprout', group: 'vegetable' },
  heart: { name: 'heart-pulse', group: 'fruit' },
  muscle: { name: 'arm-flex', group: 'other' },
  'blood-sugar': { name: 'chart-bell-curve-cumulative', group: 'vegetable' },
  'vitamin-c': { name: 'fruit-citrus', group: 'nut' },
  'omega-3': { name: 'fish', group: 'seafood' },
};

interface Props {
  questionIds: readonly QuestionId[];
  onSelect: (id: QuestionId) => void;
}

export function QuestionGrid({ questionIds, onSelect }: Props): ReactNode {
  const { isCompact, isSingleColumn } = useLayout();
  return (
    <View style={styles.grid}>
      {questionIds.map((id) => (
        <Touchable
          key={id}
          label={QUESTIONS[id].title}
          onPress={() => onSelect(id)}
          style={[styles.cell, isSingleColumn && styles.fullWidth]}
        >
          <Panel isFlush style={[layoutStyles.row, styles.card]}>
            <IconTile {...ICONS[id]} size={isCompact ? 28 : 40} />
            <AppText
              variant={isCompact ? 'captionStrong' : 'bodyStrong'}
              tone="strong"
              style={layoutStyles.fill}
            >
              {QUESTIONS[id].title}
            </AppText>
          </Panel>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '45%', borderRadius: radius.card },
  fullWidth: { flexBasis: '100%' },
  card: { flexGrow: 1, padding: spacing.sm, paddingRight: spacing.xs },
});
