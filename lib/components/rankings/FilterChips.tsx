import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ActiveFilter } from '@/lib/nutrition/ranking/activeFilters';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';
import { radius, spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { ChipRow } from '../ui/ChipRow';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  filters: readonly ActiveFilter[];
  onRemove: (filter: ActiveFilter) => void;
}

/** The filters that the Filters sheet has set, on a row of their own. */
export function FilterChips({ filters, onRemove }: Props): ReactNode {
  const styles = useStyles();
  if (filters.length === 0) return null;
  return (
    <View style={styles.row}>
      <ChipRow>
        {filters.map((filter) => (
          <Touchable
            key={filter.label}
            label={`Remove filter: ${filter.label}`}
            onPress={() => onRemove(filter)}
          >
            <View style={styles.face}>
              <Icon name="close" size={14} tone="accent" />
              <AppText variant="captionStrong" tone="accent">
                {filter.label}
              </AppText>
            </View>
          </Touchable>
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { marginVertical: -6 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radius.badge,
    backgroundColor: getTint(theme.text.accent),
  },
}));
