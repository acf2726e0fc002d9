import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import type { ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import { CONTENT_WIDTH, spacing, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { summarizeCounts } from './summarizeCounts';
import { estimateMaxLength } from '../common/captionLength';
import { useChartSwitchWidth } from '../scatter/ChartSwitch';
import { Caption } from '../ui/Caption';
import { CompactSwitch } from '../ui/CompactSwitch';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { useAnnouncement } from '../ui/useAnnouncement';

/** With less width than this for the counts, a control wraps below them. */
const MIN_COUNTS_WIDTH = 120;
const TOTAL_PADDING = 2 * (spacing.md + spacing.xs);

interface Props {
  result: RankingResult;
  onChange: (update: ViewUpdate) => void;
  onOpenSheet: (name: 'omitted') => void;
}

export const CountLine = memo(function CountLine({
  result,
  onChange,
  onOpenSheet,
}: Props): ReactNode {
  const { ranking, view } = result;
  const rowCount = ranking.rowCount;
  const switchWidth = useChartSwitchWidth();
  const { width, fontScale } = useLayout();
  const lineWidth = Math.min(width, CONTENT_WIDTH) - TOTAL_PADDING;
  const countsStyle = [styles.counts, { flexBasis: MIN_COUNTS_WIDTH * fontScale }];
  const { countText, partialText, tieText, detailText, notesText } = summarizeCounts(result, {
    detail: estimateMaxLength(lineWidth - switchWidth, fontScale),
    notes: estimateMaxLength(lineWidth, fontScale),
  });
  const announcement = [countText, partialText, tieText].filter(Boolean).join(', ');
  const hasOmissions = ranking.omissions.length > 0;
  const isTieSkipped = ranking.firstPosition > 0;
  useAnnouncement(announcement);

  const counts = (
    <>
      <Caption aria-live="polite" tone={hasOmissions && !detailText ? 'accent' : 'muted'}>
        {countText}
      </Caption>
      <Caption>{partialText}</Caption>
      <Caption>{tieText}</Caption>
      <Caption tone={hasOmissions ? 'accent' : 'muted'}>{detailText}</Caption>
    </>
  );
  return (
    <>
      <View testID="ranked-count" style={[styles.countLine, { marginRight: switchWidth }]}>
        {hasOmissions ? (
          <Touchable
            label={detailText ? `${announcement}, ${detailText}` : announcement}
            onPress={() => onOpenSheet('omitted')}
            style={countsStyle}
          >
            {counts}
          </Touchable>
        ) : (
          <View style={countsStyle}>{counts}</View>
        )}
        {partialText && ranking.partialCount < rowCount && (
          <CompactSwitch
            text={'Mix in\npartial'}
            label="Mix in partial foods with the complete ones, in one order"
            value={view.mergePartial}
            onChange={(mergePartial) => onChange({ mergePartial })}
          />
        )}
        {tieText && ranking.leadingTieCount < rowCount && (
          <TextButton
            variant="captionStrong"
            text={isTieSkipped ? 'Show' : 'Skip'}
            label={isTieSkipped ? 'Show them' : 'Skip past them'}
            icon={isTieSkipped ? 'arrow-up' : 'arrow-down'}
            onPress={() => onChange({ skipLeadingTie: !isTieSkipped })}
          />
        )}
      </View>
      <Caption style={styles.note}>{notesText}</Caption>
      <Caption variant="captionStrong" tone="caution" style={styles.note}>
        {ranking.caution}
      </Caption>
    </>
  );
});

const styles = StyleSheet.create({
  // Negative margins let the touch targets extend into the gaps above and below the line.
  countLine: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
    marginTop: -8,
    marginBottom: -1,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  counts: { flexGrow: 1, maxWidth: '100%', paddingVertical: 5 },
  note: { marginTop: 3, marginBottom: 6, paddingHorizontal: spacing.xs },
});
