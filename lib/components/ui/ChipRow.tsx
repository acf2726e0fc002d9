import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useTheme } from '@/lib/theme/themeContext';
import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { createSlot } from './createSlot';

const [ChipsProvider, Chips] = createSlot();

interface Props {
  /** A control at the start of the row, which does not scroll. */
  pinned?: ReactNode;
  children: ReactNode;
}

/** Scrolls sideways across its parent's padding. On a wide screen the chips wrap instead. */
export function ChipRow({ pinned, children }: Props): ReactNode {
  const { outline } = useTheme();
  if (useLayout().isWide)
    return (
      <View style={layoutStyles.wrap}>
        {pinned}
        {children}
      </View>
    );
  const scrollView = (
    <ChipsProvider value={children}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.scrollView, pinned !== undefined && styles.scrollViewAfterPinned]}
        contentContainerStyle={[styles.content, pinned !== undefined && styles.contentAfterPinned]}
      >
        <Chips />
      </ScrollView>
    </ChipsProvider>
  );
  if (pinned === undefined) return scrollView;
  return (
    <View style={styles.row}>
      {pinned}
      <View style={[styles.divider, { backgroundColor: outline }]} />
      {scrollView}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
  row: { flexDirection: 'row' },
  divider: { width: 1, marginVertical: 5 },
  scrollViewAfterPinned: { flexGrow: 1, flexShrink: 1, flexBasis: 0, marginLeft: 0 },
  contentAfterPinned: { paddingLeft: spacing.sm },
});
