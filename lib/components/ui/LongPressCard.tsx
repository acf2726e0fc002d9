import { useRef, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useValueAfterPaint } from '@/lib/scheduling/useValueAfterPaint';
import { radius } from '@/lib/theme/tokens';

import { getKeyProps } from './getKeyProps';
import { LongPressArea } from './LongPressArea';
import { Panel } from './Panel';
import { playHaptic } from './playHaptic';
import { Touchable } from './Touchable';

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

export function LongPressCard({
  onPress,
  longPressLabel,
  shortcutKey,
  onLongPress,
  style,
  cardStyle,
  accessory,
  children,
  ...touchableProps
}: Props): ReactNode {
  const isPainted = useValueAfterPaint(true, false);
  // A browser also reports a press when a long press ends.
  const isPressConsumed = useRef(false);
  const handleLongPress = useLatestCallback(() => {
    isPressConsumed.current = true;
    playHaptic('longPress');
    onLongPress();
  });
  const handlePress = useLatestCallback(() => {
    if (!isPressConsumed.current) onPress();
    isPressConsumed.current = false;
  });

  return (
    <Panel isFlush style={[styles.card, cardStyle]}>
      <Touchable
        onPressIn={() => {
          isPressConsumed.current = false;
        }}
        onPress={handlePress}
        accessibilityActions={[{ name: 'longpress', label: longPressLabel }]}
        onAccessibilityAction={onLongPress}
        style={[styles.target, style]}
        {...getKeyProps(shortcutKey, onLongPress)}
        {...touchableProps}
      >
        {children}
        {isPainted && <LongPressArea onLongPress={handleLongPress} />}
      </Touchable>
      {accessory}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 6 },
  target: { borderRadius: radius.card },
});
