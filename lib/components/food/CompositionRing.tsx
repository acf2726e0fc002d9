import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { CompositionPart } from '@/lib/nutrition/detail/composition';
import { sumValues } from '@/lib/nutrition/numbers';
import { useTheme } from '@/lib/theme/themeContext';
import { compositionColors } from '@/lib/theme/themes';

const CIRCLE_PROPS = { cx: 50, cy: 50, r: 45, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;
const ARC_GAP = 1.5;

interface Props {
  /** The parts of 100 g. */
  parts: readonly CompositionPart[];
  size: number;
  /** Shown in the centre. */
  children: ReactNode;
}

export function CompositionRing({ parts, size, children }: Props): ReactNode {
  const theme = useTheme();
  const arcs = parts.flatMap(({ id, grams }) =>
    grams ? [{ id, length: (grams / 100) * CIRCUMFERENCE }] : []
  );
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...CIRCLE_PROPS} stroke={theme.raised} />
          {arcs.map(({ id, length }, index) => (
            <Circle
              key={id}
              {...CIRCLE_PROPS}
              stroke={compositionColors[id]}
              strokeDasharray={[Math.max(length - ARC_GAP, length / 2), CIRCUMFERENCE]}
              strokeDashoffset={-sumValues(arcs.slice(0, index).map((arc) => arc.length))}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
