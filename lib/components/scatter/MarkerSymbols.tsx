import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { FOOD_GROUPS } from '@/lib/nutrition/food';
import { useTheme } from '@/lib/theme/themeContext';

import type { PlacedMarker } from './geometry/layOutMarkers';
import { MARKER_RADIUS } from './geometry/placeLabels';
import {
  formatSymbolPath,
  GROUP_SHAPES,
  STAR_SHAPE,
  type SymbolShape,
} from './geometry/symbolPaths';
import { useGroupColor } from './useGroupColor';

const RING_WIDTH = 1.25;
const INNER_SYMBOL_RADIUS = 2.6;
const STAR_RADIUS = 5;

function formatMarkerPath(
  shape: SymbolShape,
  radius: number,
  markers: readonly PlacedMarker[]
): string {
  return formatSymbolPath(
    shape,
    radius,
    markers.map((marker) => marker.anchor)
  );
}

/** A favourite is a star in its group's colour. Any other marker is its group's symbol in a ring. */
export function MarkerSymbols({ markers }: { markers: readonly PlacedMarker[] }): ReactNode {
  const theme = useTheme();
  const getGroupColor = useGroupColor();

  const rings = [true, false].map((isOnFront) => {
    const members = markers.filter(
      (marker) => !marker.isFavourite && marker.isOnFront === isOnFront
    );
    return members.length === 0 ? null : (
      <Path
        key={String(isOnFront)}
        d={formatMarkerPath('circle', MARKER_RADIUS - RING_WIDTH / 2, members)}
        fill={theme.card}
        stroke={isOnFront ? theme.text.strong : theme.text.accent}
        strokeWidth={RING_WIDTH}
      />
    );
  });
  const symbols = [false, true].flatMap((isFavourite) =>
    FOOD_GROUPS.map((group) => {
      const members = markers.filter(
        (marker) => marker.food.group === group && marker.isFavourite === isFavourite
      );
      const [shape, radius] = isFavourite
        ? [STAR_SHAPE, STAR_RADIUS]
        : [GROUP_SHAPES[group], INNER_SYMBOL_RADIUS];
      return members.length === 0 ? null : (
        <Path
          key={`${group} ${isFavourite}`}
          d={formatMarkerPath(shape, radius, members)}
          fill={getGroupColor(group)}
          stroke={isFavourite ? theme.text.strong : 'none'}
          strokeWidth={RING_WIDTH}
          strokeLinejoin="round"
        />
      );
    })
  );
  return [...rings, ...symbols];
}
