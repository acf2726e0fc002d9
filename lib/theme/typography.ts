import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet, type TextStyle } from 'react-native';

import { addFallbackFonts, MANUAL_FONT_SCALE } from './platformText';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const fontFamilies = {
  regular: addFallbackFonts('Inter_400Regular'),
  semibold: addFallbackFonts('Inter_600SemiBold'),
  bold: addFallbackFonts('Inter_700Bold'),
};

/** Titles are large already, and five tab labels share one row, so these grow less than the rest. */
export const MAX_FONT_SCALES = { display: 1.3, title: 1.3, tiny: 1.1 } as const;

function createTextStyle(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  maxScale = Infinity
): TextStyle {
  const scale = Math.min(MANUAL_FONT_SCALE, maxScale);
  return {
    fontFamily: fontFamilies[weight],
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
  };
}

const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export const textStyles = StyleSheet.create({
  display: { ...createTextStyle('bold', 48, 56, MAX_FONT_SCALES.display), letterSpacing: -1.5 },
  title: { ...createTextStyle('bold', 30, 36, MAX_FONT_SCALES.title), letterSpacing: -0.7 },
  heading: { ...createTextStyle('semibold', 18, 24), letterSpacing: -0.2 },
  name: { ...createTextStyle('semibold', 16, 21), letterSpacing: -0.2 },
  input: createTextStyle('regular', 16, 21),
  body: createTextStyle('regular', 14, 20),
  bodyStrong: createTextStyle('semibold', 14, 20),
  small: createTextStyle('regular', 13, 18),
  caption: createTextStyle('regular', 12, 17),
  captionStrong: createTextStyle('semibold', 12, 17),
  label: { ...createTextStyle('semibold', 12, 16), letterSpacing: 0.6, textTransform: 'uppercase' },
  tiny: createTextStyle('semibold', 11, 14, MAX_FONT_SCALES.tiny),
  largeValue: { ...createTextStyle('bold', 28, 34), ...tabularFigures, letterSpacing: -0.8 },
  value: { ...createTextStyle('bold', 19, 24), ...tabularFigures, letterSpacing: -0.5 },
  cell: { ...createTextStyle('regular', 13, 18), ...tabularFigures, letterSpacing: -0.4 },
  cellStrong: { ...createTextStyle('bold', 13, 18), ...tabularFigures, letterSpacing: -0.4 },
});

export type TextVariant = keyof typeof textStyles;
