import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getAminoAcidProfile,
  type AminoAcidProfile,
} from '@/lib/nutrition/detail/aminoAcidProfile';
import type { FoodProfile } from '@/lib/nutrition/food';
import { formatNumber } from '@/lib/nutrition/numbers';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { gradients } from '@/lib/theme/themes';

import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { ValueBar } from '../ui/ValueBar';

const MIN_SCALE_PERCENT = 150;

function describeLowest({ lowest }: AminoAcidProfile): string {
  const level = `${lowest.label.toLowerCase()}, at ${formatNumber(lowest.percentOfPattern)}%`;
  return lowest.percentOfPattern >= 100
    ? `Meets the pattern in full, so none is limiting. The lowest is ${level}.`
    : `The limiting amino acid is ${level} of the pattern.`;
}

export const AminoAcidChart = memo(function AminoAcidChart({
  food,
}: {
  food: FoodProfile;
}): ReactNode {
  const profile = getAminoAcidProfile(food);
  if (!profile) return null;
  const percents = profile.levels.map((level) => level.percentOfPattern);
  const scalePercent = Math.max(MIN_SCALE_PERCENT, ...percents);
  const footnote =
    'Per gram of protein. The mark is 100% of the FAO 2013 pattern. Digestibility is not counted.' +
    (profile.isProteinSource ? '' : ' This food supplies little protein.');
  return (
    <Section title="Essential amino acids" footnote={footnote}>
      <Panel>
        <AppText tone="strong">{describeLowest(profile)}</AppText>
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
      </Panel>
    </Section>
  );
});

const styles = StyleSheet.create({ level: { gap: 2 } });
