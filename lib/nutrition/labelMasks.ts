/** Returns a mask with the bit of each of `labels` set, by its index in `allLabels`. */
export function encodeLabelMask<T>(allLabels: readonly T[], labels: readonly T[]): number {
  return labels.reduce((mask, label) => mask | (1 << allLabels.indexOf(label)), 0);
}

/** Returns the inverse of `encodeLabelMask`. Equal masks share one array. */
export function createLabelMaskDecoder<T>(allLabels: readonly T[]): (mask: number) => readonly T[] {
  const labelsByMask = new Map<number, readonly T[]>();
  return (mask) => {
    const cachedLabels = labelsByMask.get(mask);
    if (cachedLabels) return cachedLabels;
    const labels = allLabels.filter((_, index) => (mask & (1 << index)) !== 0);
    labelsByMask.set(mask, labels);
    return labels;
  };
}
