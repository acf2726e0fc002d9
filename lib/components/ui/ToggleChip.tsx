import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from 'react-native-paper';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';
import { textStyles } from '@/lib/theme/typography';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FaceProps {
  text: string;
  isSelected: boolean;
  /** Replaces the check mark of a selected chip. */
  icon?: IconName;
}

/** Paper's chip exposes no selected state in the browser, so it only draws the face. */
const ChipFace = memo(function ChipFace({ text, isSelected, icon }: FaceProps): ReactNode {
  const styles = useStyles();
  const iconName = icon ?? (isSelected ? 'checkmark' : undefined);
  const tone = isSelected ? 'onAccent' : 'accent';
  return (
    <View aria-hidden style={styles.face}>
      {isSelected && <GradientFill borderRadius={radius.pill} />}
      <Chip
        accessibilityRole="none"
        icon={iconName && (() => <Icon name={iconName} size={16} tone={tone} />)}
        style={[styles.chip, isSelected && styles.selectedChip]}
        textStyle={[
          styles.text,
          iconName && styles.textAfterIcon,
          isSelected && styles.selectedText,
        ]}
      >
        {text}
      </Chip>
    </View>
  );
});

interface Props extends FaceProps {
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  label?: string;
}

export function ToggleChip({ onPress, role = 'checkbox', label, ...face }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label ?? face.text}
      aria-checked={role === 'button' ? undefined : face.isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <ChipFace {...face} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  target: { borderRadius: radius.pill },
  face: { pointerEvents: 'none' },
  chip: {
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: radius.pill,
    backgroundColor: theme.field,
  },
  selectedChip: { borderColor: 'transparent', backgroundColor: 'transparent' },
  text: {
    ...textStyles.bodyStrong,
    color: theme.text.body,
    letterSpacing: 0,
    marginLeft: DENSE_PADDING,
    marginRight: DENSE_PADDING,
  },
  textAfterIcon: { marginLeft: spacing.xs },
  selectedText: { color: theme.text.onAccent },
}));
