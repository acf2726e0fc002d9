import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatInteger } from '@/lib/nutrition/numbers';
import { describeLeadingTie } from '@/lib/nutrition/ranking/describeLeadingTie';
import { describeOmission } from '@/lib/nutrition/ranking/omissions';
import type { Ranking } from '@/lib/nutrition/ranking/ranking';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import type { ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { useChartSwitchWidth } from '../scatter/ChartSwitch';
import { Caption } from '../ui/Caption';
import { CompactSwitch } from '../ui/CompactSwitch';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { useAnnouncement } from '../ui/useAnnouncement';

/** A shorter tie fits on the screen, so there is nothing to skip. */
const MIN_SKIPPABLE_TIE_COUNT = 5;
/** With less width than this for the counts, the Merge switch wraps below them. */
const MIN_COUNTS_WIDTH = 120;

function describePartialCount({ foodIndexes, partialCount }: Ranking): string | null {
  if (partialCount === 0) return null;
  const completeCount = formatInteger(foodIndexes.length - partialCount);
  return `${completeCount} complete, ${formatInteger(partialCount)} partial`;
}

interface Props {
  result: RankingResult;
  onChange: (update: ViewUpdate) => void;
  onOpenSheet: (name: 'omitted') => void;
}

export const CountLine = memo(function CountLine({
  result: { ranking, view },
  onChange,
  onOpenSheet,
}: Props): ReactNode {
  const rowCount = ranking.foodIndexes.length;
  const switchWidth = useChartSwitchWidth();
  const { fontScale } = useLayout();
  const countText = `${formatCount(rowCount, 'food')} ranked`;
  const partialText = describePartialCount(ranking);
  const omissionTexts = ranking.omissions.map(describeOmission);
  const isTieSkipped = ranking.firstPosition > 0;
  useAnnouncement(partialText ? `${countText}, ${partialText}` : countText);

  return (
    <View testID="ranked-count" style={styles.container}>
      <View style={[styles.countLine, { marginRight: switchWidth }]}>
        <View style={[styles.counts, { flexBasis: MIN_COUNTS_WIDTH * fontScale }]}>
          <Caption aria-live="polite">{countText}</Caption>
          <Caption>{partialText}</Caption>
          {omissionTexts.length > 0 && (
            <Touchable
              label={omissionTexts.join(', ')}
              onPress={() => onOpenSheet('omitted')}
              style={styles.omissions}
            >
              <Caption tone="accent">{omissionTexts.join('\n')}</Caption>
            </Touchable>
          )}
        </View>
        {partialText && ranking.partialCount < rowCount && (
          <CompactSwitch
            text="Merge"
            label="Merge foods with complete and partial data into one order"
            value={view.mergePartial}
            onChange={(mergePartial) => onChange({ mergePartial })}
          />
        )}
      </View>
      {(isTieSkipped || ranking.leadingTieCount >= MIN_SKIPPABLE_TIE_COUNT) && (
        <View style={[layoutStyles.spread, styles.tieLine]}>
          <Caption style={[layoutStyles.shrink, styles.tieText]}>
            {describeLeadingTie(ranking)}
          </Caption>
          {ranking.leadingTieCount < rowCount && (
            <TextButton
              variant="captionStrong"
              text={isTieSkipped ? 'Show them' : 'Skip past them'}
              icon={isTieSkipped ? 'arrow-up' : 'arrow-down'}
              onPress={() => onChange({ skipLeadingTie: !isTieSkipped })}
            />
          )}
        </View>
      )}
    </View>
  );
});

// Negative margins let the touch targets extend into the gaps above and below each line.
const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xs },
  countLine: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
    marginTop: -8,
    marginBottom: -3,
    paddingRight: spacing.xs,
  },
  counts: { flexGrow: 1, flexShrink: 1, paddingVertical: 5 },
  // The touch target also covers the count above it.
  omissions: { marginTop: -22, paddingTop: 22, paddingBottom: 5, marginBottom: -5 },
  tieLine: { minHeight: TOUCH_TARGET, alignContent: 'center', marginVertical: -6 },
  tieText: { paddingVertical: 13 },
});
