import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/lib/nutrition/joinDetails';
import { formatQuantity } from '@/lib/nutrition/quantity';
import type { BreakdownLine, ScoreBreakdown } from '@/lib/nutrition/ranking/scoreBreakdown';
import { formatWeight } from '@/lib/nutrition/scores/formula';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import type { Tone } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { QuantityText } from '../ui/QuantityText';
import { RowGroup } from '../ui/RowGroup';

function describeLine({ amount, weight, isLimiting, note }: BreakdownLine): string {
  const missingText = weight === null ? 'Not measured' : 'Not measured, counted as halfway';
  return joinDetails([
    amount ? formatQuantity(amount) : missingText,
    note,
    weight !== null && `weight ${formatWeight(weight)}`,
    isLimiting && 'the lowest, so it sets the score',
  ]);
}

function getPointsTone({ pointsText }: BreakdownLine): Tone {
  if (pointsText.startsWith('+')) return 'good';
  return pointsText.startsWith('−') ? 'bad' : 'body';
}

export function BreakdownList({ breakdown }: { breakdown: ScoreBreakdown }): ReactNode {
  const { lines, score, uncappedScore } = breakdown;
  return (
    <RowGroup>
      <View testID="breakdown-score" style={[layoutStyles.spread, styles.line]}>
        <AppText variant="heading" tone="strong" style={layoutStyles.shrink}>
          {uncappedScore ? `Score, capped from ${formatQuantity(uncappedScore)}` : 'Score'}
        </AppText>
        <QuantityText quantity={score} variant="largeValue" />
      </View>
      {lines.map((line) => (
        <View key={line.label} accessible style={[layoutStyles.spread, styles.line]}>
          <View style={layoutStyles.spreadText}>
            <AppText variant="bodyStrong" tone="strong">
              {line.label}
            </AppText>
            <Caption tone={line.isLimiting || !line.amount ? 'caution' : 'muted'}>
              {describeLine(line)}
            </Caption>
          </View>
          <AppText testID="breakdown-points" variant="name" tone={getPointsTone(line)}>
            {line.pointsText}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
