import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';

import type { FoodGroup } from '@/lib/nutrition/food';
import { GROUP_COLORS } from '@/lib/theme/groupColors';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';

import { getGlyphProps } from '../ui/getGlyphProps';

export type TileIconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const TILE_FONT_ASSETS = MaterialCommunityIcons.font;

const DEFAULT_SIZE = 40;

interface Props {
  name: TileIconName;
  /** Selects the colour. */
  group: FoodGroup;
  size?: number;
  style?: StyleProp<TextStyle>;
}

function createSizeStyle(size: number): TextStyle {
  return {
    width: size,
    height: size,
    lineHeight: size,
    fontSize: size * 0.6,
    borderRadius: size * 0.3,
  };
}

/** A decorative icon on a tinted, rounded square. */
export function IconTile({ name, group, size = DEFAULT_SIZE, style }: Props): ReactNode {
  const colorStyle = useColorStyles()[group];
  return (
    <Text
      style={[styles.tile, colorStyle, style, size !== DEFAULT_SIZE && createSizeStyle(size)]}
      {...getGlyphProps(MaterialCommunityIcons.glyphMap[name])}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    ...createSizeStyle(DEFAULT_SIZE),
    flexShrink: 0,
    textAlign: 'center',
    fontFamily: MaterialCommunityIcons.getFontFamily(),
  },
});

const useColorStyles = createThemedStyles((theme): Record<string, TextStyle> =>
  Object.fromEntries(
    Object.entries(GROUP_COLORS).map(([group, { dark, light }]) => {
      const color = theme.isDark ? dark : light;
      return [group, { color, backgroundColor: getTint(color) }];
    })
  )
);
