import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BASIS_EXPLANATIONS } from '@/lib/nutrition/compare/compareBasis';
import { explainExclusion } from '@/lib/nutrition/compare/comparedFood';
import type { Comparison } from '@/lib/nutrition/compare/comparison';
import { spacing } from '@/lib/theme/tokens';

import { Caption } from '../ui/Caption';

/** Says what the basis means, and why it gives a food no values. */
export function BasisNotes({
  comparison: { basis, foods },
}: {
  comparison: Comparison;
}): ReactNode {
  const explanation = BASIS_EXPLANATIONS[basis];
  const exclusions = foods.flatMap((food) => explainExclusion(food, basis) ?? []);
  return (
    <>
      <Caption style={styles.note}>
        {basis === 'serving' ? `${explanation} Tap a portion to change it.` : explanation}
      </Caption>
      <Caption tone="caution" style={styles.note}>
        {exclusions.join(' ')}
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
