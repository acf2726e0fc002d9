import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type LongPressGesture } from 'react-native-gesture-handler';

import { radius } from '@/lib/theme/tokens';

import { createSlot } from './createSlot';
import { getKeyProps } from './getKeyProps';
import { Panel } from './Panel';
import { playHaptic } from './playHaptic';
import { Touchable } from './Touchable';

const LONG_PRESS_MS = 450;

/** Each render of a detector updates its native handler. */
const [TargetProvider, Target] = createSlot();

interface Props {
  label: string;
  onPress: () => void;
  /** Names the long press in a screen reader's list of actions. */
  longPressLabel: string;
  /** The keyboard's equivalent of the long press. */
  shortcutKey: string;
  onLongPress: () => void;
  testID: string;
  style?: StyleProp<ViewStyle>;
  cardStyle?: StyleProp<ViewStyle>;
  /** Another control on the card, outside its touch target. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** Returns one gesture for the component's lifetime, so that a recycled row does not reattach it. */
function useLongPressGesture(onActivate: () => void): LongPressGesture {
  const [gesture] = useState(() => Gesture.LongPress().minDuration(LONG_PRESS_MS).runOnJS(true));
  useLayoutEffect(() => {
    gesture.onStart(onActivate);
  });
  return gesture;
}

export function LongPressCard({
  onPress,
  longPressLabel,
  shortcutKey,
  onLongPress,
  style,
  cardStyle,
  accessory,
  ...touchableProps
}: Props): ReactNode {
  // A browser also reports a press when a long press ends.
  const isPressConsumed = useRef(false);
  const gesture = useLongPressGesture(() => {
    isPressConsumed.current = true;
    playHaptic('longPress');
    onLongPress();
  });

  const target = (
    <Touchable
      onPressIn={() => {
        isPressConsumed.current = false;
      }}
      onPress={() => {
        if (!isPressConsumed.current) onPress();
        isPressConsumed.current = false;
      }}
      accessibilityActions={[{ name: 'longpress', label: longPressLabel }]}
      onAccessibilityAction={onLongPress}
      style={[styles.target, style]}
      {...getKeyProps(shortcutKey, onLongPress)}
      {...touchableProps}
    />
  );
  return (
    <TargetProvider value={target}>
      <Panel isFlush style={[styles.card, cardStyle]}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <Target />
        </GestureDetector>
        {accessory}
      </Panel>
    </TargetProvider>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 6 },
  target: { borderRadius: radius.card },
});
