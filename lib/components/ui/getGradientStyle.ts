import type { ViewStyle } from 'react-native';

import type { Gradient } from '@/lib/theme/themes';

/** A left-to-right background, which the view redraws whenever its size changes. */
export function getGradientStyle([start, end]: Gradient): ViewStyle {
  return {
    backgroundColor: start,
    experimental_backgroundImage: [
      {
        type: 'linear-gradient',
        direction: 'to right',
        colorStops: [{ color: start }, { color: end }],
      },
    ],
  };
}
