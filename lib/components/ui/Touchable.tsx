import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@/lib/theme/tokens';

import { getKeyProps } from './getKeyProps';
import { setLastPressedControl } from './lastPressedControl';
import { useTapFilter } from './useTapFilter';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: labelled, at least 44 high, and visibly pressed. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  disabled,
  style,
  ...pressableProps
}: Props): ReactNode {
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
  base: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
