/** SR28 writes fractions as decimals of varying precision. */
const FRACTIONS = new Map([
  [0.083, '1/12'],
  [0.1, '1/10'],
  [0.125, '1/8'],
  [0.167, '1/6'],
  [0.2, '1/5'],
  [0.25, '1/4'],
  [0.33, '1/3'],
  [0.333, '1/3'],
  [0.5, '1/2'],
  [0.666, '2/3'],
  [0.667, '2/3'],
  [0.67, '2/3'],
  [0.75, '3/4'],
]);

/** Returns a label such as "1/2 cup" or "1.5 oz". */
export function formatMeasureLabel(quantity: number, description: string): string {
  return `${FRACTIONS.get(quantity) ?? quantity} ${description.trim().replace(/\s+/g, ' ')}`;
}
