import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCheckLabelNote } from '@/lib/nutrition/person/restrictions';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { spacing } from '@/lib/theme/tokens';

import { Notice } from '../common/Notice';
import { Caption } from '../ui/Caption';

/** What a reader needs to know before the first row. Most lists have nothing. */
export function ListNotes({ result }: { result: RankingResult }): ReactNode {
  const { subject, ranking } = result;
  const checkLabelNote = getCheckLabelNote(result);
  const isDryBasis = subject.basis === 'dry';
  if (!isDryBasis && ranking.caution === null && checkLabelNote === null) return null;
  return (
    <View style={styles.container}>
      <Caption style={styles.text}>{checkLabelNote}</Caption>
      {isDryBasis && (
        <Caption style={styles.text}>Dry matter is the food once its water is gone.</Caption>
      )}
      {ranking.caution !== null && <Notice tone="caution" text={ranking.caution} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
});
