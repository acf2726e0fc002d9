import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme } from '@/lib/theme/themeContext';
import type { Tone } from '@/lib/theme/themes';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative icon. The control that contains it carries the label. */
export function Icon({ name, size = 20, tone = 'muted' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().text[tone]} />;
}
