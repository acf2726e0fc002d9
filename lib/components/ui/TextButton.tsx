import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing, TOUCH_TARGET } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Pick<AccessibilityProps, 'aria-expanded'> {
  text: string;
  /** For screen readers, where `text` alone is unclear. */
  label?: string;
  icon?: IconName;
  variant?: 'bodyStrong' | 'captionStrong';
  onPress: () => void;
}

export function TextButton({
  text,
  label = text,
  icon,
  variant = 'bodyStrong',
  ...props
}: Props): ReactNode {
  return (
    <Touchable label={label} style={styles.button} {...props}>
      <AppText variant={variant} tone="accent" style={layoutStyles.shrink}>
        {text}
      </AppText>
      {icon && <Icon name={icon} size={16} tone="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
  },
});
