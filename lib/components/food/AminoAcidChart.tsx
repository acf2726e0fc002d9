import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getAminoAcidProfile,
  type AminoAcidProfile,
} from '@/lib/nutrition/detail/aminoAcidProfile';
import type { FoodProfile } from '@/lib/nutrition/food';
import { formatNumber } from '@/lib/nutrition/numbers';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { gradients } from '@/lib/theme/themes';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { ValueBar } from '../ui/ValueBar';

const MIN_SCALE_PERCENT = 150;

function describeLowest({ lowest }: AminoAcidProfile): string {
  const level = `${lowest.label.toLowerCase()}, at ${formatNumber(lowest.percentOfPattern)}%`;
  return lowest.percentOfPattern >= 100
    ? `Complete: every essential amino acid meets the pattern. The lowest is ${level}.`
    : `The limiting amino acid is ${level} of the pattern.`;
}

interface Props {
  food: FoodProfile;
  isInitiallyExpanded: boolean;
}

export const AminoAcidChart = memo(function AminoAcidChart({
  food,
  isInitiallyExpanded,
}: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const profile = getAminoAcidProfile(food);
  if (!profile) return null;
  const percents = profile.levels.map((level) => level.percentOfPattern);
  const scalePercent = Math.max(MIN_SCALE_PERCENT, ...percents);
  const footnote =
    'Per gram of protein. The mark is 100% of the FAO 2013 pattern. Digestibility is not counted.' +
    (profile.isProteinSource ? '' : ' This food supplies little protein.');
  return (
    <Panel isFlush style={styles.panel}>
      <ListRow
        title="Protein quality"
        detail={describeLowest(profile)}
        endIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.chart}>
          {profile.levels.map(({ label, percentOfPattern }) => (
            <View key={label} accessible style={styles.level}>
              <View style={layoutStyles.spread}>
                <AppText variant="small" style={layoutStyles.shrink}>
                  {label}
                </AppText>
                <AppText variant="cellStrong" tone={percentOfPattern < 100 ? 'caution' : 'strong'}>
                  {formatNumber(percentOfPattern)}%
                </AppText>
              </View>
              <ValueBar
                fraction={percentOfPattern / scalePercent}
                markFraction={100 / scalePercent}
                gradient={percentOfPattern < 100 ? gradients.negative : gradients.primary}
              />
            </View>
          ))}
          <Caption>{footnote}</Caption>
        </View>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { marginBottom: spacing.md },
  chart: { gap: DENSE_PADDING, padding: spacing.md, paddingTop: 0 },
  level: { gap: 2 },
});
