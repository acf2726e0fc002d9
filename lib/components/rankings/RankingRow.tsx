import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDailyShare, type DailyShare } from '@/lib/nutrition/dailyShare';
import type { Food } from '@/lib/nutrition/food';
import type { Person } from '@/lib/nutrition/person/person';
import type { RankedRow } from '@/lib/nutrition/ranking/rankedRow';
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

export interface RankingRowActions {
  onOpen: (food: Food) => void;
  onOpenForms: (food: Food) => void;
  onAddToCompare: (food: Food) => void;
}

interface Props extends RankingRowActions {
  row: RankedRow;
  result: RankingResult;
  sourceLabel: string | null;
  showsLocalName: boolean;
  isAnimated: boolean;
  isStale: boolean;
}

function abbreviateDailyShare(share: DailyShare, { origin }: Person): string {
  const possessive = origin === 'default' ? '' : 'your ';
  return `${formatDailyShare(share)} of ${possessive}${share.isCeiling ? 'limit' : 'day'}`;
}

export function RankingRow({ row, result, sourceLabel, ...props }: Props): ReactNode {
  const styles = useStyles();
  const { food, formCount } = row;
  const { view, subject, context } = result;
  const isFocused = food.index === context.focusedFoodIndex;
  const { isSingleColumn, fontScale, width } = useLayout();
  const formsButtonWidth = formCount > 1 && !isSingleColumn ? FORMS_BUTTON_WIDTH * fontScale : 0;
  const detailsMargin = hasFacts(row) ? 0 : formsButtonWidth;
  const detailsWidth = Math.min(width, CONTENT_WIDTH) - TEXT_INSET - detailsMargin;
  return (
    <Panel
      isFlush
      style={[styles.card, isFocused && styles.focused, props.isStale && pendingStyles.stale]}
    >
      <LongPressTouchable
        label={`Rank ${row.rank}, ${describeRow(row, subject, sourceLabel)}`}
        testID={`ranking-row-${food.id}`}
        onPress={() => props.onOpen(food)}
        longPressLabel="Add to Compare"
        shortcutKey="c"
        onLongPress={() => props.onAddToCompare(food)}
      >
        <View style={styles.content}>
          <RankBadge rank={row.rank} medal={row.medal} />
          <FoodLine
            food={food}
            quantity={row.quantity}
            note={joinDetails([
              row.dailyShare && abbreviateDailyShare(row.dailyShare, context.person),
              describeRowServing(row, subject),
            ])}
            badge={sourceLabel}
            showsLocalName={props.showsLocalName}
            maxDetailLines={2}
            maxDetailsWidth={view.groupVariants ? detailsWidth : undefined}
            detailsStyle={{ marginRight: detailsMargin }}
          >
            <RowFacts row={row} subject={subject} style={{ marginRight: formsButtonWidth }} />
          </FoodLine>
          <ValueBar fraction={row.barFraction} isAnimated={props.isAnimated} />
        </View>
      </LongPressTouchable>
      {formCount > 1 && (
        <FormsButton
          foodTitle={food.title}
          formCount={formCount}
          onPress={() => props.onOpenForms(food)}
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
