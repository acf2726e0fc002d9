import { StyleSheet } from 'react-native';

import { CONTENT_WIDTH, spacing } from './tokens';

/** Arrangements that many components share. */
export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  /** Two ends of a line, which wrap when they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  /** The wrapping text at the start of a `spread` line. With `flexShrink`, Yoga ignores its basis. */
  spreadText: { flexGrow: 1, flexBasis: 170, maxWidth: '100%' },
  tightStack: { gap: spacing.sm },
  stack: { gap: spacing.md },
  /** The centred column that holds a screen's content. */
  column: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  scrollEnd: { paddingBottom: spacing.xl },
});
