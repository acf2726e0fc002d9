import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatInteger } from '@/lib/nutrition/numbers';
import { formatQuantity } from '@/lib/nutrition/quantity';
import type { Ranking } from '@/lib/nutrition/ranking/ranking';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import type { RankingView } from '@/lib/nutrition/ranking/rankingView';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing, TOUCH_TARGET } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { SwitchRow } from '../ui/SwitchRow';
import { TextButton } from '../ui/TextButton';
import { useAnnouncement } from '../ui/useAnnouncement';

/** A shorter tie fits on the screen, so there is nothing to skip. */
const MIN_SKIPPABLE_TIE_COUNT = 5;

function describeCount({ foodIndexes, partialCount }: Ranking): string {
  const count = `${formatCount(foodIndexes.length, 'food')} ranked`;
  if (partialCount === 0) return count;
  const completeCount = formatInteger(foodIndexes.length - partialCount);
  return `${count}\n${completeCount} complete, ${formatInteger(partialCount)} partial`;
}

function describeTie({ foodIndexes, leadingTieCount, metric }: Ranking): string {
  const quantity = { ...metric.getQuantity(foodIndexes[0]), isTrace: false };
  return `${formatCount(leadingTieCount, 'food')} tie at ${formatQuantity(quantity)}`;
}

interface Props {
  result: RankingResult;
  onChange: (changes: Partial<RankingView>) => void;
  onOpenSheet: (sheet: 'unmeasured') => void;
}

export const CountLine = memo(function CountLine({
  result,
  onChange,
  onOpenSheet,
}: Props): ReactNode {
  const { ranking, view } = result;
  const countText = describeCount(ranking);
  const unmeasuredCount = ranking.unmeasuredIndexes.length;
  const isTieSkipped = ranking.firstPosition > 0;
  useAnnouncement(countText);

  return (
    <View testID="ranked-count" style={styles.container}>
      <View style={[layoutStyles.spread, styles.line]}>
        <AppText variant="caption" tone="muted" aria-live="polite" style={layoutStyles.shrink}>
          {countText}
        </AppText>
        {unmeasuredCount > 0 && (
          <TextButton
            variant="captionStrong"
            text={`${formatInteger(unmeasuredCount)} not measured`}
            onPress={() => onOpenSheet('unmeasured')}
          />
        )}
        {ranking.partialCount > 0 && ranking.partialCount < ranking.foodIndexes.length && (
          <SwitchRow
            inlineText="Merge"
            label="Merge partial-data foods into one order"
            value={view.mergePartial}
            onChange={(mergePartial) => onChange({ mergePartial })}
          />
        )}
      </View>
      {(isTieSkipped || ranking.leadingTieCount >= MIN_SKIPPABLE_TIE_COUNT) && (
        <View style={[layoutStyles.spread, styles.line, styles.tieLine]}>
          <AppText variant="caption" tone="muted" style={layoutStyles.shrink}>
            {describeTie(ranking)}
          </AppText>
          {ranking.leadingTieCount < ranking.foodIndexes.length && (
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
  line: { minHeight: TOUCH_TARGET, alignContent: 'center' },
  tieLine: { marginTop: -spacing.sm },
});
