import type { ReactNode } from 'react';

import type { Food } from '@/lib/nutrition/food';
import { getRankedRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { shortenQuantity } from '@/lib/nutrition/shortenQuantity';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { CONTENT_WIDTH, DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { describeRow } from './describeRow';
import { describeRowDetails } from './describeRowDetails';
import { FORMS_BUTTON_WIDTH, FormsButton } from './FormsButton';
import { RankBadge } from './RankBadge';
import { hasFacts, RowFacts } from './RowFacts';
import { estimateMaxLength, measureLength } from '../common/captionLength';
import { FoodLine } from '../common/FoodLine';
import { AnimatedValueBar } from '../ui/AnimatedValueBar';
import { LongPressCard } from '../ui/LongPressCard';
import { pendingStyles } from '../ui/PendingContent';
import { ValueBar } from '../ui/ValueBar';

/** The width of the screen's and the card's padding, with the icon. */
const TEXT_INSET = 110;

/** What all the rows of a list share. */
export interface SharedRowProps {
  result: RankingResult;
  getSourceLabel: (food: Food) => string | null;
  showsLocalName: boolean;
  /** Dims and disables the rows, which belong to an earlier query. */
  isStale: boolean;
  onOpen: (food: Food) => void;
  onOpenForms: (food: Food) => void;
  onAddToCompare: (food: Food) => void;
}

interface Props extends SharedRowProps {
  position: number;
  isAnimated: boolean;
}

export function RankingRow({
  result,
  position,
  getSourceLabel,
  showsLocalName,
  isAnimated,
  isStale,
  onOpen,
  onOpenForms,
  onAddToCompare,
}: Props): ReactNode {
  const styles = useStyles();
  const row = getRankedRow(result.ranking, position);
  const { food, formCount } = row;
  const sourceLabel = getSourceLabel(food);
  const { view, subject, context } = result;
  const isFocused = food.index === context.focusedFoodIndex;
  const { isCompact, isSingleColumn, fontScale, width } = useLayout();
  const formsButtonWidth = formCount > 1 && !isSingleColumn ? FORMS_BUTTON_WIDTH * fontScale : 0;
  const detailsMargin = hasFacts(row) ? 0 : formsButtonWidth;
  const detailsWidth = Math.min(width, CONTENT_WIDTH) - TEXT_INSET - detailsMargin;
  const maxLength = isSingleColumn ? Infinity : estimateMaxLength(detailsWidth, fontScale);
  const details = describeRowDetails(row, result, showsLocalName, maxLength);
  const canWrapDetails = !view.groupVariants || isCompact || fontScale > 1;
  const isDense = hasFacts(row) || (canWrapDetails && measureLength(details) > maxLength);
  const cardStyle = [isFocused && styles.focused, isStale && pendingStyles.stale];
  const Bar = isAnimated ? AnimatedValueBar : ValueBar;
  const formsButton = formCount > 1 && (
    <FormsButton
      foodTitle={food.title}
      formCount={formCount}
      isDense={isDense}
      onPress={() => onOpenForms(food)}
    />
  );
  return (
    <LongPressCard
      label={`Rank ${row.rank}, ${describeRow(row, subject, sourceLabel)}`}
      testID={`ranking-row-${food.id}`}
      onPress={() => onOpen(food)}
      longPressLabel="Add to Compare"
      shortcutKey="c"
      onLongPress={() => onAddToCompare(food)}
      cardStyle={cardStyle}
      accessory={formsButton}
      style={[styles.content, isDense && styles.dense]}
    >
      <RankBadge rank={row.rank} medal={row.medal} />
      <FoodLine
        food={food}
        quantity={shortenQuantity(row.quantity)}
        details={details}
        sourceLabel={sourceLabel}
        maxDetailLines={canWrapDetails ? undefined : 1}
        detailsStyle={detailsMargin > 0 && { marginRight: detailsMargin }}
      >
        <RowFacts row={row} subject={subject} style={{ marginRight: formsButtonWidth }} />
      </FoodLine>
      <Bar fraction={row.barFraction} />
    </LongPressCard>
  );
}

const useStyles = createThemedStyles((theme) => ({
  focused: { borderColor: theme.accentFill },
  content: { gap: spacing.sm, paddingHorizontal: DENSE_PADDING, paddingTop: 9, paddingBottom: 10 },
  // Six rows of three lines fit on the first screen.
  dense: { gap: spacing.xs, paddingTop: 6, paddingBottom: spacing.sm },
}));
