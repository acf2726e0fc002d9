import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

/** Scrolls sideways across its parent's padding. On a wide screen the chips wrap instead. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  if (useLayout().isWide) return <View style={layoutStyles.wrap}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
