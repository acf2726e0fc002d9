import { memo, type ReactNode } from 'react';
import { View, type FlexAlignType } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';
import { createThemedStyles, useTheme } from '@/lib/theme/themeContext';

import { LABEL_PADDING, type PlacedMarker } from './geometry/layOutMarkers';
import { formatLinePath } from './geometry/symbolPaths';
import { projectFood, type Point, type Rect, type Size, type Viewport } from './geometry/viewport';
import { MarkerSymbols } from './MarkerSymbols';
import { AppText } from '../ui/AppText';

/** A label can be narrower than its estimated rectangle, so it keeps to the marker's side. */
function getAlignment(rect: Rect, anchor: Point): FlexAlignType {
  if (rect.x >= anchor.x) return 'flex-start';
  return rect.x + rect.width <= anchor.x ? 'flex-end' : 'center';
}

interface Props {
  plot: ScatterPlot;
  markers: readonly PlacedMarker[];
  /** The viewport for which `markers` are placed. */
  viewport: Viewport;
  liveViewport: SharedValue<Viewport>;
  size: Size;
}

/** The front's line, the markers and their labels. They fade out while a pinch scales them. */
export const MarkerOverlay = memo(function MarkerOverlay({
  plot,
  markers,
  viewport,
  liveViewport,
  size,
}: Props): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const { zoom } = viewport;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(Math.log2(liveViewport.get().zoom / zoom))),
  }));
  const frontPoints = plot.frontIndexes.map((index) => projectFood(plot, index, viewport, size));
  const frontProps = {
    d: formatLinePath(frontPoints),
    fill: 'none',
    stroke: theme.text.accent,
    strokeLinejoin: 'round',
  } as const;
  const leaderPaths = markers.flatMap(({ anchor, label }) =>
    label?.leaderEnd ? formatLinePath([anchor, label.leaderEnd]) : []
  );

  return (
    <Animated.View style={[styles.overlay, size, { left: viewport.x, top: viewport.y }, fadeStyle]}>
      <Svg {...size}>
        <Path {...frontProps} strokeWidth={9} strokeOpacity={0.16} />
        <Path {...frontProps} strokeWidth={2} />
        {leaderPaths.length > 0 && (
          <Path d={leaderPaths.join('')} fill="none" stroke={theme.text.body} strokeWidth={0.75} />
        )}
        <MarkerSymbols markers={markers} />
      </Svg>
      {markers.map(({ food, anchor, text, label }) => {
        if (!label) return null;
        const { x: left, y: top, width, height } = label.rect;
        const alignItems = getAlignment(label.rect, anchor);
        return (
          <View key={food.id} style={[styles.label, { left, top, width, height, alignItems }]}>
            <AppText
              variant="tiny"
              tone="strong"
              numberOfLines={1}
              testID="plot-label"
              style={styles.text}
            >
              {text}
            </AppText>
          </View>
        );
      })}
    </Animated.View>
  );
});

const useStyles = createThemedStyles((theme) => ({
  overlay: { position: 'absolute' },
  label: { position: 'absolute', justifyContent: 'center' },
  text: {
    maxWidth: '100%',
    paddingHorizontal: LABEL_PADDING,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: `${theme.card}D9`,
  },
}));
