import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const LONG_PRESS_MS = 450;

interface Props {
  /** Must be stable, because each render of a detector updates its native handler. */
  onLongPress: () => void;
}

/** Detects a long press anywhere on its parent, which still receives the touches. */
export const LongPressArea = memo(function LongPressArea({ onLongPress }: Props): ReactNode {
  const gesture = useMemo(
    () => Gesture.LongPress().minDuration(LONG_PRESS_MS).runOnJS(true).onStart(onLongPress),
    [onLongPress]
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.area} />
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ area: { position: 'absolute', inset: 0, zIndex: 1 } });
