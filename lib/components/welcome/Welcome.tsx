import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { FoodRing } from './FoodRing';
import { LaunchFrame } from './LaunchFrame';
import { DisclaimerPanel } from '../common/DisclaimerPanel';
import { AppText } from '../ui/AppText';
import { BrandMark } from '../ui/BrandMark';
import { Section } from '../ui/Section';

/** On shorter windows, measured in unscaled text, the artwork would push the disclaimer away. */
const RING_MIN_HEIGHT = 780;
const MARK_MIN_HEIGHT = 640;

export function Welcome({ onAccept }: { onAccept: () => void }): ReactNode {
  const { height, fontScale } = useLayout();
  const mark = height / fontScale >= MARK_MIN_HEIGHT && <BrandMark />;
  return (
    <LaunchFrame
      actions={[{ label: 'I understand', testID: 'accept-disclaimer', onPress: onAccept }]}
    >
      <View style={styles.brand}>
        {height / fontScale >= RING_MIN_HEIGHT ? <FoodRing>{mark}</FoodRing> : mark}
        <AppText variant="display" tone="strong" headingLevel={1}>
          Pith
        </AppText>
        <AppText variant="input" style={styles.tagline}>
          Rank, compare and score thousands of real foods by any nutrient. All offline.
        </AppText>
      </View>
      <Section title="Before you start">
        <DisclaimerPanel />
      </Section>
    </LaunchFrame>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.sm },
  tagline: { textAlign: 'center' },
});
