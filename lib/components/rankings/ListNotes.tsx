import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Omission } from '@/lib/nutrition/ranking/omissions';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { CONTENT_WIDTH, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { describeListNotes } from './describeListNotes';
import { estimateMaxLength } from '../common/captionLength';
import { Caption } from '../ui/Caption';

const TOTAL_PADDING = 2 * (spacing.md + spacing.xs);

interface Props {
  result: RankingResult;
  /** The omissions that the count line has no room for. */
  omissions: readonly Omission[];
}

/** What a reader needs to know before the first row. Most lists have nothing. */
export function ListNotes({ result, omissions }: Props): ReactNode {
  const { width, fontScale } = useLayout();
  const maxLength = estimateMaxLength(Math.min(width, CONTENT_WIDTH) - TOTAL_PADDING, fontScale);
  return (
    <>
      <Caption style={styles.note}>{describeListNotes(result, omissions, maxLength)}</Caption>
      <Caption variant="captionStrong" tone="caution" style={styles.note}>
        {result.ranking.caution}
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: 3, marginBottom: 6, paddingHorizontal: spacing.xs },
});
