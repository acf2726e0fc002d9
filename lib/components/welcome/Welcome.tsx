import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';

import { DisclaimerPanel } from '../common/DisclaimerPanel';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { BrandMark } from '../ui/BrandMark';
import { ScreenFrame } from '../ui/ScreenFrame';
import { Section } from '../ui/Section';

export function Welcome({ onAccept }: { onAccept: () => void }): ReactNode {
  return (
    <ScreenFrame hasBottomInset>
      <ScrollView contentContainerStyle={[layoutStyles.column, styles.content]}>
        <View style={styles.brand}>
          <BrandMark />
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
        <ActionButton label="I understand" testID="accept-disclaimer" onPress={onAccept} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    maxWidth: 440,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  brand: { flexGrow: 0.7, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  tagline: { textAlign: 'center' },
});
