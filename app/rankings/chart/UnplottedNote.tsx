import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '@/lib/components/ui/Caption';
import { Touchable } from '@/lib/components/ui/Touchable';
import { formatCount } from '@/lib/nutrition/numbers';
import { formatPersonParams, type Person } from '@/lib/nutrition/person/person';
import { describeOmission } from '@/lib/nutrition/ranking/omissions';
import type { ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';
import { spacing } from '@/lib/theme/tokens';

import { OmittedSheet } from '../OmittedSheet';

interface Props {
  plot: ScatterPlot;
  person: Person;
}

/** Counts the ranked foods that have no second value, and opens their list. */
export function UnplottedNote({ plot, person }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (plot.omissions.length === 0) return null;
  const countText = `${formatCount(plot.foodIndexes.length, 'food')} plotted`;
  const omissionsText = plot.omissions.map(describeOmission).join(', ');
  return (
    <>
      <Touchable
        label={`${countText}, ${omissionsText}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.note}
      >
        <Caption>
          {countText} · <Caption tone="accent">{omissionsText}</Caption>
        </Caption>
      </Touchable>
      {isSheetOpen && (
        <OmittedSheet
          title="Not plotted"
          omissions={plot.omissions}
          foodParams={formatPersonParams(person)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches into the gaps above and below the line.
  note: {
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: 13,
  },
});
