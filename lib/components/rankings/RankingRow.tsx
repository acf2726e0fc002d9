import type { ReactNode } from 'react';

import { abbreviateQuantity } from '@/lib/nutrition/abbreviateQuantity';
import { formatDailyShare, type DailyShare } from '@/lib/nutrition/dailyShare';
import type { Food } from '@/lib/nutrition/food';
import type { Person } from '@/lib/nutrition/person/person';
import { getRankedRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { CONTENT_WIDTH, DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { describeRow, describeRowServing } from './describeRow';
import { FORMS_BUTTON_WIDTH, FormsButton } from './FormsButton';
import { RankBadge } from './RankBadge';
import { hasFacts, RowFacts } from './RowFacts';
import { joinDetails } from '../common/describeFood';
import { FoodLine } from '../common/FoodLine';
import { LongPressTouchable } from '../ui/LongPressTouchable';
import { Panel } from '../ui/Panel';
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

function abbreviateDailyShare(share: DailyShare, { origin }: Person): string {
  const possessive = origin === 'default' ? '' : 'your ';
  return `${formatDailyShare(share)} of ${possessive}${share.isCeiling ? 'limit' : 'day'}`;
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
  const { isSingleColumn, fontScale, width } = useLayout();
  const formsButtonWidth = formCount > 1 && !isSingleColumn ? FORMS_BUTTON_WIDTH * fontScale : 0;
  const detailsMargin = hasFacts(row) ? 0 : formsButtonWidth;
  const detailsWidth = Math.min(width, CONTENT_WIDTH) - TEXT_INSET - detailsMargin;
  return (
    <Panel
      isFlush
      style={[styles.card, isFocused && styles.focused, isStale && pendingStyles.stale]}
    >
      <LongPressTouchable
        label={`Rank ${row.rank}, ${describeRow(row, subject, sourceLabel)}`}
        testID={`ranking-row-${food.id}`}
        onPress={() => onOpen(food)}
        longPressLabel="Add to Compare"
        shortcutKey="c"
        onLongPress={() => onAddToCompare(food)}
        style={styles.content}
      >
        <RankBadge rank={row.rank} medal={row.medal} />
        <FoodLine
          food={food}
          quantity={abbreviateQuantity(row.quantity)}
          note={joinDetails([
            row.dailyShare && abbreviateDailyShare(row.dailyShare, context.person),
            describeRowServing(row, subject),
          ])}
          badge={sourceLabel}
          showsLocalName={showsLocalName}
          maxDetailLines={2}
          maxDetailsWidth={view.groupVariants ? detailsWidth : undefined}
          detailsStyle={{ marginRight: detailsMargin }}
        >
          <RowFacts row={row} subject={subject} style={{ marginRight: formsButtonWidth }} />
        </FoodLine>
        <ValueBar fraction={row.barFraction} isAnimated={isAnimated} />
      </LongPressTouchable>
      {formCount > 1 && (
        <FormsButton
          foodTitle={food.title}
          formCount={formCount}
          onPress={() => onOpenForms(food)}
        />
      )}
    </Panel>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { marginBottom: 6 },
  focused: { borderColor: theme.accentFill },
  content: { gap: spacing.sm, paddingHorizontal: DENSE_PADDING, paddingTop: 9, paddingBottom: 10 },
}));
