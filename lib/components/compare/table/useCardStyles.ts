import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING, radius } from '@/lib/theme/tokens';

/** The parts of a category's card, each of which is an item of the list. */
export const useCardStyles = createThemedStyles((theme) => ({
  top: {
    marginTop: DENSE_PADDING,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: theme.card,
  },
  middle: { borderTopWidth: 1, borderTopColor: theme.raised, backgroundColor: theme.card },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
