import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeServing } from '@/lib/nutrition/basis';
import { FOOD_GROUP_LABELS, type Food } from '@/lib/nutrition/food';
import { formatQuantity, SCORE_UNIT } from '@/lib/nutrition/quantity';
import type { RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { RankBadge } from './RankBadge';
import { FoodLine } from '../common/FoodLine';
import { AppText } from '../ui/AppText';
import { LongPressTouchable } from '../ui/LongPressTouchable';
import { Panel } from '../ui/Panel';
import { Tag } from '../ui/Tag';
import { TextButton } from '../ui/TextButton';
import { ValueBar } from '../ui/ValueBar';

const FORMS_BUTTON_WIDTH = 172;
const INLINE_FORMS_MIN_WIDTH = 360;

export interface RankingRowActions {
  onOpen: (food: Food) => void;
  onAddToCompare: (food: Food) => void;
}

interface Props extends RankingRowActions {
  row: RankedRow;
  sourceLabel: string | null;
  isPerServing: boolean;
  isDiverging: boolean;
  isAnimated: boolean;
  hasShortFormsText: boolean;
  isExpanded: boolean;
  onToggleForms: (food: Food) => void;
}

function describeRow({ row, sourceLabel, isPerServing }: Props): string {
  const { rank, food, quantity } = row;
  const parts = [
    rank === null ? 'Another form' : `Rank ${rank}`,
    food.name,
    (quantity.unit === SCORE_UNIT ? 'score ' : '') + formatQuantity(quantity),
    isPerServing && `per ${describeServing(food.serving)}`,
    row.medal && `${row.medal} medal`,
    FOOD_GROUP_LABELS[food.group],
    sourceLabel,
    row.isPartial && 'partial data',
    ...row.warnings,
  ];
  return parts.filter(Boolean).join(', ');
}

export function RankingRow(props: Props): ReactNode {
  const { row, sourceLabel, isPerServing, isDiverging, isExpanded } = props;
  const { food, rank, formsSummary, isPartial, warnings } = row;
  const styles = useStyles();
  const { isSingleColumn, width, fontScale } = useLayout();
  const hasInlineForms =
    props.hasShortFormsText && width >= INLINE_FORMS_MIN_WIDTH && fontScale <= 1;
  return (
    <Panel isFlush style={[styles.card, rank === null && styles.formCard]}>
      <LongPressTouchable
        label={describeRow(props)}
        testID={`ranking-row-${food.id}`}
        onPress={() => props.onOpen(food)}
        longPressLabel="Add to Compare"
        shortcutKey="c"
        onLongPress={() => props.onAddToCompare(food)}
      >
        <View style={[styles.content, isSingleColumn ? styles.stacked : styles.inline]}>
          <View style={styles.rank}>
            <RankBadge rank={rank} medal={row.medal} />
            {sourceLabel !== null && (
              <AppText variant="tiny" tone="muted" style={styles.source}>
                {sourceLabel}
              </AppText>
            )}
          </View>
          <View style={[styles.body, !isSingleColumn && layoutStyles.fill]}>
            <FoodLine
              food={food}
              quantity={row.quantity}
              note={isPerServing ? describeServing(food.serving) : null}
            />
            {(isPartial || warnings.length > 0) && (
              <View style={layoutStyles.tags}>
                {isPartial && <Tag text="Partial data" tone="caution" />}
                {warnings.map((warning) => (
                  <Tag key={warning} text={warning} tone="bad" />
                ))}
              </View>
            )}
            <View style={hasInlineForms && styles.barBesideForms}>
              <ValueBar
                fraction={row.barFraction}
                isDiverging={isDiverging}
                isAnimated={props.isAnimated}
              />
            </View>
          </View>
        </View>
      </LongPressTouchable>
      {formsSummary !== null && (
        <View style={hasInlineForms ? styles.inlineForms : styles.forms}>
          <TextButton
            variant="captionStrong"
            text={formsSummary}
            label={`${formsSummary}, ${food.title}`}
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            aria-expanded={isExpanded}
            onPress={() => props.onToggleForms(food)}
          />
        </View>
      )}
    </Panel>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { marginBottom: 6 },
  formCard: { marginLeft: spacing.lg, backgroundColor: theme.field },
  content: { padding: spacing.sm, paddingRight: DENSE_PADDING },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { alignItems: 'flex-start', gap: spacing.xs, paddingLeft: DENSE_PADDING },
  rank: { minWidth: 42, alignItems: 'center', gap: 3 },
  source: { paddingHorizontal: spacing.xs, borderRadius: 6, backgroundColor: theme.raised },
  body: { alignSelf: 'stretch', gap: 6, paddingBottom: spacing.xs },
  barBesideForms: { marginRight: FORMS_BUTTON_WIDTH, marginVertical: 2 },
  forms: { marginTop: -DENSE_PADDING, alignItems: 'flex-end', paddingHorizontal: DENSE_PADDING },
  inlineForms: {
    position: 'absolute',
    right: spacing.sm,
    bottom: -5,
    width: FORMS_BUTTON_WIDTH,
    alignItems: 'flex-end',
  },
}));
