import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { snapWeight, WEIGHT_STEP } from '@/lib/nutrition/scores/formula';
import { useTheme } from '@/lib/theme/themeContext';
import { TOUCH_TARGET } from '@/lib/theme/tokens';

import { getWeightTone, WeightBar } from './WeightBar';
import { useTapFilter } from '../ui/useTapFilter';

/** A touch that has moved this far has a direction. */
const TOUCH_SLOP = 8;

interface Touch {
  startX: number;
  startY: number;
  intent: 'unknown' | 'slide' | 'ignore';
}

interface Props {
  weight: number;
  onChange: (weight: number) => void;
}

/**
 * Takes a weight from a tap or a horizontal drag, but never from a scroll that starts on it. It is
 * hidden from keyboards and screen readers, which use the steppers.
 */
export function WeightSlider({ weight, onChange }: Props): ReactNode {
  const theme = useTheme();
  const acceptTap = useTapFilter();
  const touch = useRef<Touch>({ startX: 0, startY: 0, intent: 'slide' });
  // The slider moves its own thumb, and only a remount puts it back at an unchanged `value`.
  const [resetCount, setResetCount] = useState(0);

  function setIntent(intent: 'slide' | 'ignore'): void {
    if (touch.current.intent !== 'unknown') return;
    touch.current.intent = intent;
    if (intent === 'ignore') setResetCount(resetCount + 1);
  }

  function startTouch(event: GestureResponderEvent): void {
    const { pageX, pageY } = event.nativeEvent.touches[0];
    touch.current = { startX: pageX, startY: pageY, intent: 'unknown' };
    if (!acceptTap(event)) setIntent('ignore');
  }

  function trackTouch({ nativeEvent: { touches } }: GestureResponderEvent): void {
    const distanceX = Math.abs(touches[0].pageX - touch.current.startX);
    const distanceY = Math.abs(touches[0].pageY - touch.current.startY);
    if (Math.max(distanceX, distanceY) < TOUCH_SLOP) return;
    setIntent(distanceX > distanceY ? 'slide' : 'ignore');
  }

  return (
    <View
      aria-hidden
      onTouchStart={startTouch}
      onTouchMove={trackTouch}
      onTouchCancel={() => setIntent('ignore')}
      style={styles.container}
    >
      <View style={styles.track}>
        <WeightBar weight={weight} />
      </View>
      <Slider
        key={resetCount}
        testID="weight-slider"
        tapToSeek
        minimumValue={-1}
        maximumValue={1}
        step={WEIGHT_STEP}
        value={weight}
        onValueChange={(value) => {
          if (touch.current.intent === 'slide') onChange(snapWeight(value, weight));
        }}
        onSlidingComplete={(value) => {
          if (touch.current.intent !== 'ignore') onChange(snapWeight(value, weight));
        }}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor={theme.text[getWeightTone(weight)]}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  // Inset by half a thumb, so that the bar's ends lie under the thumb's two extremes.
  track: { position: 'absolute', left: 12, right: 12 },
  slider: { height: TOUCH_TARGET },
});
