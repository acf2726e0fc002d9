import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TargetOption } from '@/lib/nutrition/ranking/targetOptions';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface Props {
  options: readonly TargetOption[];
  selectedId?: string;
  onSelect: (option: TargetOption) => void;
  /** Follows the last pill. */
  children?: ReactNode;
}

/** A compact, wrapping choice among targets. */
export function OptionPills({ options, selectedId, onSelect, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={layoutStyles.wrap}>
      {options.map((option) => (
        <Touchable
          key={option.id}
          label={option.name}
          testID={`target-${option.id}`}
          onPress={() => onSelect(option)}
          style={styles.target}
        >
          <View style={[styles.face, option.id === selectedId && styles.selected]}>
            <AppText variant="bodyStrong" tone="strong">
              {option.name}
            </AppText>
          </View>
        </Touchable>
      ))}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  target: { maxWidth: '100%', paddingVertical: spacing.xs, borderRadius: radius.control },
  face: {
    paddingHorizontal: DENSE_PADDING,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: theme.isDark ? theme.raised : theme.hairline,
    borderRadius: radius.control,
    backgroundColor: theme.card,
  },
  selected: { borderColor: theme.accentFill, backgroundColor: getTint(theme.accentFill) },
}));
