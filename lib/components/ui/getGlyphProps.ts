import type { TextProps } from 'react-native';

/**
 * Returns the props of a `Text` that draws one glyph of an icon font. The root loads those fonts,
 * so the icon library's two components, which check for the font on each mount, are not needed.
 */
export function getGlyphProps(codePoint: number | string): TextProps {
  return {
    'aria-hidden': true,
    allowFontScaling: false,
    selectable: false,
    children: String.fromCodePoint(Number(codePoint)),
  };
}
