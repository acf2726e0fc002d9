import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';

interface Props extends ViewProps {
  /** Leaves the padding to the children. */
  isFlush?: boolean;
}

export function Panel({ isFlush, style, ...viewProps }: Props): ReactNode {
  const styles = usePanelStyles();
  return <View style={[styles.panel, !isFlush && styles.padded, style]} {...viewProps} />;
}

export const usePanelStyles = createThemedStyles((theme) => ({
  panel: {
    borderWidth: 1,
    borderColor: theme.isDark ? theme.raised : theme.hairline,
    borderRadius: radius.card,
    backgroundColor: theme.card,
  },
  padded: { padding: spacing.md, gap: DENSE_PADDING },
}));
