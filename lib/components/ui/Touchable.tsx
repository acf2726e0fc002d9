import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/lib/theme/themeContext';
import { TOUCH_TARGET } from '@/lib/theme/tokens';

import { getKeyProps } from './getKeyProps';
import { setLastPressedControl } from './lastPressedControl';
import { useTapFilter } from './useTapFilter';

const HAS_RIPPLE = Platform.OS === 'android';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: labelled, at least `TOUCH_TARGET` high, and visibly pressed. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  disabled,
  style,
  ...pressableProps
}: Props): ReactNode {
  const theme = useTheme();
  const acceptTap = useTapFilter();

  function handlePress(event?: GestureResponderEvent): void {
    if (!acceptTap(event)) return;
    setLastPressedControl(event?.currentTarget ?? null);
    onPress();
  }

  // A browser presses only buttons with the space key.
  const spaceKeyProps = role === 'button' || disabled ? {} : getKeyProps(' ', onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      android_ripple={{ color: theme.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...spaceKeyProps}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    // Android stores NaN for a removed `borderWidth`, and then clips all the children.
    borderWidth: 0,
    // Clips the ripple to the control's corners.
    ...(HAS_RIPPLE && { overflow: 'hidden' }),
  },
  pressed: { opacity: HAS_RIPPLE ? 1 : 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
