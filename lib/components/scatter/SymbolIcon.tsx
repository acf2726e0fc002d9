import type { ReactNode } from 'react';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { formatSymbolPath, type SymbolShape } from './geometry/symbolPaths';

const SIZE = 14;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };

interface Props extends Pick<PathProps, 'fill' | 'fillOpacity' | 'stroke'> {
  shape: SymbolShape;
  radius?: number;
}

export function SymbolIcon({ shape, radius = 4, ...paintProps }: Props): ReactNode {
  return (
    <Svg width={SIZE} height={SIZE}>
      <Path
        d={formatSymbolPath(shape, radius, [CENTER])}
        fill="none"
        strokeWidth={1.5}
        strokeLinejoin="round"
        {...paintProps}
      />
    </Svg>
  );
}
