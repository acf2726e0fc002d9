import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Tone } from '@/lib/theme/themes';
import { useToneStyles } from '@/lib/theme/useToneStyles';

import { getGlyphProps } from './getGlyphProps';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative icon. The control that contains it carries the label. */
export function Icon({ name, size = 20, tone = 'muted' }: Props): ReactNode {
  const style = [styles.glyph, useToneStyles()[tone], { fontSize: size }];
  return <Text style={style} {...getGlyphProps(Ionicons.glyphMap[name])} />;
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } });
