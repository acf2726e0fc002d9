/** Returns a mask with the bit of each of `labels` set, by its index in `allLabels`. */
export function encodeLabelMask<T>(allLabels: readonly T[], labels: readonly T[]): number {
  return labels.reduce((mask, label) => mask | (1 << allLabels.indexOf(label)), 0);
}
