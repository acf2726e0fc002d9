import hangulFontAsset from '@fontsource/noto-sans-kr/files/noto-sans-kr-korean-400-normal.woff2';
import { Asset } from 'expo-asset';

const DEFAULT_FONT_SIZE = 16;
const HANGUL_FAMILY = 'PithHangul';

// Not every computer has a Korean font. The browser loads this one when it first draws Hangul.
document.fonts.add(
  new FontFace(HANGUL_FAMILY, `url("${Asset.fromModule(hangulFontAsset).uri}")`, {
    unicodeRange: 'U+1100-11FF, U+3130-318F, U+AC00-D7AF',
    display: 'swap',
  })
);

/** Follows the browser's font size setting, which does not apply to sizes in pixels. */
export const MANUAL_FONT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export function addFallbackFonts(fontFamily: string): string {
  return `${fontFamily}, ${HANGUL_FAMILY}, system-ui, sans-serif`;
}
