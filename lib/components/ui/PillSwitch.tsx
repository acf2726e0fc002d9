import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING, radius, spacing, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Touchable } from './Touchable';

/** The pill is lower than its touch target by this much at the top and at the bottom. */
const PRIMARY_INSET = 5;
const SECONDARY_INSET = (TOUCH_TARGET - 26) / 2;

interface Props {
  label: string;
  options: readonly { value: boolean; text: string; testID: string }[];
  value: boolean;
  onChange: (value: boolean) => void;
  emphasis: 'primary' | 'secondary';
  style?: StyleProp<ViewStyle>;
}

/** A radio group of two named states. */
export function PillSwitch({ label, options, value, onChange, emphasis, style }: Props): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const isPrimary = emphasis === 'primary';
  const isLarge = isPrimary && !isCompact;
  const inset = isPrimary ? PRIMARY_INSET : SECONDARY_INSET;
  const pillStyle = [styles.pill, { top: inset, bottom: inset }];
  const selectedTone = isPrimary ? 'onAccent' : 'strong';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.container, style]}>
      <View style={[pillStyle, styles.track]} />
      {options.map((option) => (
        <Touchable
          key={option.text}
          role="radio"
          label={option.text}
          aria-checked={option.value === value}
          testID={option.testID}
          onPress={() => onChange(option.value)}
          style={[styles.option, styles[emphasis], isLarge && styles.large]}
        >
          {option.value === value && (
            <View style={[pillStyle, !isPrimary && styles.secondaryThumb]}>
              {isPrimary && <GradientFill borderRadius={radius.pill} />}
            </View>
          )}
          <AppText
            variant={isLarge ? 'bodyStrong' : 'captionStrong'}
            tone={option.value === value ? selectedTone : 'muted'}
          >
            {option.text}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { flexDirection: 'row' },
  pill: { position: 'absolute', left: 0, right: 0, borderRadius: radius.pill },
  track: { backgroundColor: theme.isDark ? theme.field : theme.raised },
  secondaryThumb: {
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.isDark ? theme.outline : theme.card,
  },
  option: { minWidth: TOUCH_TARGET, alignItems: 'center', borderRadius: radius.pill },
  primary: { paddingHorizontal: DENSE_PADDING, paddingVertical: spacing.sm },
  // In Yoga, a growing child stretches a parent that has no width. This one's parent has a width.
  secondary: { flexGrow: 1, paddingVertical: SECONDARY_INSET + 2 },
  large: { paddingHorizontal: 14 },
}));
