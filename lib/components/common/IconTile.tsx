import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
}

/** A decorative icon on a tinted, rounded square. */
export function IconTile({ name, group, size = 40 }: Props): ReactNode {
  const color = GROUP_COLORS[group][useTheme().isDark ? 'dark' : 'light'];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: getTint(color) }]}>
      <MaterialCommunityIcons name={name} size={size * 0.6} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
