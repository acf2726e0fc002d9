import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import type { FoodGroup } from '@/lib/nutrition/food';
import { GROUP_COLORS } from '@/lib/theme/groupColors';
import { useTheme } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';

export type TileIconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const TILE_FONT_ASSETS = MaterialCommunityIcons.font;

interface Props {
  name: TileIconName;
  /** Selects the colour. */
  group: FoodGroup;
  size?: number;
  style?: StyleProp<TextStyle>;
}

/** A decorative icon on a tinted, rounded square. */
export function IconTile({ name, group, size = 40, style }: Props): ReactNode {
  const color = GROUP_COLORS[group][useTheme().isDark ? 'dark' : 'light'];
  const tileStyle = {
    width: size,
    height: size,
    lineHeight: size,
    borderRadius: size * 0.3,
    backgroundColor: getTint(color),
  };
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size * 0.6}
      color={color}
      style={[styles.tile, tileStyle, style]}
    />
  );
}

const styles = StyleSheet.create({ tile: { flexShrink: 0, textAlign: 'center' } });
