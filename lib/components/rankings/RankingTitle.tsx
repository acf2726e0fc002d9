import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SortOrder } from '@/lib/nutrition/ranking/rankingView';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { gradients } from '@/lib/theme/themes';
import { radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

/** A longer name does not fit beside the buttons at a tab title's size. */
const MAX_TITLE_LENGTHS = { regular: 13, compact: 9 };

interface Props {
  name: string;
  order: SortOrder;
  filterCount: number;
  onChangeOrder: (order: SortOrder) => void;
  onOpenSheet: (name: 'target' | 'filters') => void;
}

/** What is ranked, as the screen's title, with the sort order and the way to the filters. */
export function RankingTitle({
  name,
  order,
  filterCount,
  onChangeOrder,
  onOpenSheet,
}: Props): ReactNode {
  const { isCompact, isSingleColumn } = useLayout();
  const isLong = name.length > MAX_TITLE_LENGTHS[isCompact ? 'compact' : 'regular'];
  const isDescending = order === 'desc';
  return (
    <View style={[styles.row, isSingleColumn && styles.wrapped]}>
      <View
        role="heading"
        aria-level={1}
        style={isSingleColumn ? styles.fullWidth : layoutStyles.fill}
      >
        <Touchable
          label={`Rank by ${name}`}
          testID="target-picker"
          onPress={() => onOpenSheet('target')}
          style={styles.picker}
        >
          <AppText variant={isLong ? 'heading' : 'title'} tone="strong" style={layoutStyles.shrink}>
            {name}
          </AppText>
          <Icon name="chevron-down-circle" size={22} tone="accent" />
        </Touchable>
      </View>
      <IconButton
        icon={isDescending ? 'arrow-down' : 'arrow-up'}
        caption={isDescending ? 'Highest' : 'Lowest'}
        label={`Sort order: ${isDescending ? 'highest' : 'lowest'} first`}
        onPress={() => onChangeOrder(isDescending ? 'asc' : 'desc')}
      />
      <View>
        <IconButton
          icon="options-outline"
          caption="Filters"
          label={filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'}
          onPress={() => onOpenSheet('filters')}
        />
        {filterCount > 0 && (
          <View aria-hidden style={styles.badge}>
            <AppText variant="tiny" tone="onAccent">
              {filterCount}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  fullWidth: { width: '100%' },
  picker: { ...layoutStyles.row, justifyContent: 'flex-start', borderRadius: radius.control },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: gradients.primaryFill[1],
    pointerEvents: 'none',
  },
});
