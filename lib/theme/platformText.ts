/** The factor by which the app must scale its own font sizes. A phone scales text itself. */
export const MANUAL_FONT_SCALE = 1;

/** A phone falls back to its system fonts for scripts that `fontFamily` lacks. */
export function addFallbackFonts(fontFamily: string): string {
  return fontFamily;
}
