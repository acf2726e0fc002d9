import type { CSSProperties } from 'react';

import type { Gradient } from '@/lib/theme/themes';

export function getGradientStyle([start, end]: Gradient): CSSProperties {
  return { backgroundImage: `linear-gradient(to right, ${start}, ${end})` };
}
