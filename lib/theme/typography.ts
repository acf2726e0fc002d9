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
const CAPPED_SIZES = {
  display: { fontSize: 48, lineHeight: 56, maxScale: 1.3 },
  title: { fontSize: 30, lineHeight: 36, maxScale: 1.3 },
  tiny: { fontSize: 11, lineHeight: 14, maxScale: 1.1 },
};

export type CappedVariant = keyof typeof CAPPED_SIZES;

export function isCappedVariant(variant: TextVariant): variant is CappedVariant {
  return variant in CAPPED_SIZES;
}

export function getCappedTextSize(variant: CappedVariant, fontScale: number): TextStyle {
  const { fontSize, lineHeight, maxScale } = CAPPED_SIZES[variant];
  const scale = Math.min(fontScale, maxScale);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

function createTextStyle(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number
): TextStyle {
  return {
    fontFamily: fontFamilies[weight],
    fontSize: fontSize * MANUAL_FONT_SCALE,
    lineHeight: lineHeight * MANUAL_FONT_SCALE,
  };
}

const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export const textStyles = StyleSheet.create({
  display: { fontFamily: fontFamilies.bold, letterSpacing: -1.5 },
  title: { fontFamily: fontFamilies.bold, letterSpacing: -0.7 },
  heading: { ...createTextStyle('semibold', 18, 24), letterSpacing: -0.2 },
  name: { ...createTextStyle('semibold', 16, 21), letterSpacing: -0.2 },
  input: createTextStyle('regular', 16, 21),
  body: createTextStyle('regular', 14, 20),
  bodyStrong: createTextStyle('semibold', 14, 20),
  small: createTextStyle('regular', 13, 18),
  caption: createTextStyle('regular', 12, 17),
  captionStrong: createTextStyle('semibold', 12, 17),
  label: { ...createTextStyle('semibold', 12, 16), letterSpacing: 0.6, textTransform: 'uppercase' },
  tiny: { fontFamily: fontFamilies.semibold },
  largeValue: { ...createTextStyle('bold', 28, 34), ...tabularFigures, letterSpacing: -0.8 },
  value: { ...createTextStyle('bold', 19, 24), ...tabularFigures, letterSpacing: -0.5 },
  cell: { ...createTextStyle('regular', 13, 18), ...tabularFigures, letterSpacing: -0.4 },
  cellStrong: { ...createTextStyle('bold', 13, 18), ...tabularFigures, letterSpacing: -0.4 },
});

export type TextVariant = keyof typeof textStyles;
