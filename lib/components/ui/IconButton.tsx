import type { ReactNode } from 'react';

import { createThemedStyles } from '@/lib/theme/themeContext';
import type { Tone } from '@/lib/theme/themes';
import { radius, spacing, TOUCH_TARGET } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** A word shown under the icon. */
  caption?: string;
  tone?: Tone;
  isOutlined?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  caption,
  tone = 'body',
  isOutlined,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const hasOutlinedCaption = isOutlined && caption !== undefined;
  return (
    <Touchable
      style={[styles.button, isOutlined && styles.outlined, hasOutlinedCaption && styles.large]}
      {...props}
    >
      <Icon name={icon} size={caption ? 20 : 22} tone={tone} />
      {caption !== undefined && (
        <AppText variant="tiny" tone="muted">
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  outlined: { borderWidth: 1, borderColor: theme.outline, backgroundColor: theme.field },
  large: { minWidth: 54, minHeight: 52 },
}));
