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

import { Caption } from '../ui/Caption';
import { SwitchRow } from '../ui/SwitchRow';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { useAnnouncement } from '../ui/useAnnouncement';

/** A shorter tie fits on the screen, so there is nothing to skip. */
const MIN_SKIPPABLE_TIE_COUNT = 5;

function describeCount({ foodIndexes, partialCount }: Ranking): string {
  const count = `${formatCount(foodIndexes.length, 'food')} ranked`;
  if (partialCount === 0) return count;
  const completeCount = formatInteger(foodIndexes.length - partialCount);
  return `${count}\n${completeCount} complete, ${formatInteger(partialCount)} partial`;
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
  const countText = describeCount(ranking);
  const omissionTexts = ranking.omissions.map(describeOmission);
  const isTieSkipped = ranking.firstPosition > 0;
  useAnnouncement(countText);

  return (
    <View testID="ranked-count" style={styles.container}>
      <View style={[layoutStyles.spread, styles.line]}>
        <Caption aria-live="polite" style={[layoutStyles.shrink, styles.text]}>
          {countText}
        </Caption>
        {ranking.partialCount > 0 && ranking.partialCount < rowCount && (
          <SwitchRow
            inlineText="Rank together"
            label="Rank together foods with complete and partial data"
            value={view.mergePartial}
            onChange={(mergePartial) => onChange({ mergePartial })}
          />
        )}
        {omissionTexts.length > 0 && (
          <Touchable
            label={omissionTexts.join(', ')}
            onPress={() => onOpenSheet('omitted')}
            style={styles.omissions}
          >
            <Caption tone="accent" style={[styles.text, styles.omissionText]}>
              {omissionTexts.join('\n')}
            </Caption>
          </Touchable>
        )}
      </View>
      {(isTieSkipped || ranking.leadingTieCount >= MIN_SKIPPABLE_TIE_COUNT) && (
        <View style={[layoutStyles.spread, styles.line]}>
          <Caption style={[layoutStyles.shrink, styles.text]}>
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

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xs },
  // The touch targets reach into the gaps above and below the line.
  line: { minHeight: TOUCH_TARGET, alignContent: 'center', marginVertical: -6 },
  text: { paddingVertical: 13 },
  omissions: { ...layoutStyles.spreadText, flexBasis: 150 },
  omissionText: { textAlign: 'right' },
});
