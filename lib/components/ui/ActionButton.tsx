import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useTheme } from '@/lib/theme/themeContext';
import { getTint, type Tone } from '@/lib/theme/themes';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TEXT_TONES = {
  main: 'onAccent',
  outlined: 'strong',
  danger: 'bad',
} satisfies Record<string, Tone>;

export interface ActionButtonProps {
  label: string;
  /** Displayed in place of `label`, which screen readers still speak. */
  shortLabel?: string;
  onPress: () => void;
  emphasis?: keyof typeof TEXT_TONES;
  icon?: IconName;
  /** Shows a spinner and ignores presses while the action runs. */
  isBusy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function ActionButton({
  emphasis = 'main',
  shortLabel,
  icon,
  isBusy,
  onPress,
  ...props
}: ActionButtonProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const tone = TEXT_TONES[emphasis];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[styles.button, emphasis !== 'main' && styles[emphasis]]}
      {...props}
    >
      {emphasis === 'main' && <GradientFill borderRadius={radius.control} />}
      {isBusy && <ActivityIndicator aria-hidden color={theme.text[tone]} />}
      {icon && !isBusy && <Icon name={icon} tone={tone} />}
      <AppText variant="name" tone={tone} style={styles.text}>
        {shortLabel ?? props.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: DENSE_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  outlined: { borderWidth: 1, borderColor: theme.outline },
  danger: { backgroundColor: getTint(theme.text.bad) },
  text: { flexShrink: 1, textAlign: 'center' },
}));
