import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING, radius, spacing, TOUCH_TARGET } from '@/lib/theme/tokens';

/** The table is a list, so its heading, rows and footer each draw a slice of the category's card. */
export const useTableStyles = createThemedStyles((theme) => {
  const borderColor = theme.isDark ? theme.raised : theme.hairline;
  return {
    headingBackdrop: { backgroundColor: theme.screen },
    heading: {
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      backgroundColor: theme.raised,
    },
    row: {
      flexDirection: 'row',
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor,
      backgroundColor: theme.card,
    },
    lastRow: {
      overflow: 'hidden',
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    minorRow: { backgroundColor: theme.isDark ? theme.field : theme.screen },
    /** Leaves the gutter in which a row has its fold button. */
    content: {
      paddingLeft: DENSE_PADDING,
      paddingRight: TOUCH_TARGET,
      paddingVertical: spacing.sm,
      // Android stores NaN for a border width that is removed.
      borderLeftWidth: 0,
    },
    minorContent: {
      paddingLeft: DENSE_PADDING - 3,
      borderLeftWidth: 3,
      borderLeftColor: theme.accentFill,
    },
    gutter: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      width: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
    firstLine: { flexDirection: 'row', justifyContent: 'space-between', columnGap: spacing.sm },
    /** In a tall row the name is above the fold button, so it can use the gutter. */
    stackedFirstLine: { marginRight: spacing.sm - TOUCH_TARGET },
    amount: { flexShrink: 0 },
    note: { paddingVertical: DENSE_PADDING },
  };
});
