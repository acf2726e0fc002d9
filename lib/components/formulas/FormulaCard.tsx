import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Nutrient } from '@/lib/nutrition/nutrient';
import { findNutrient, getNutrientName } from '@/lib/nutrition/nutrientNames';
import { formatWeight, type Formula, type FormulaTerm } from '@/lib/nutrition/scores/formula';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { FormulaIcon } from './FormulaIcon';
import { getWeightTone } from './WeightBar';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Panel } from '../ui/Panel';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

const MAX_BADGE_COUNT = 8;
/** In unscaled text. */
const APPLY_BUTTON_WIDTH = 72;

interface Props {
  formula: Formula & { summary?: string };
  subtitle: string;
  nutrients: readonly Nutrient[];
  isApplied: boolean;
  onOpen: (formulaId: string) => void;
  onApply: (formulaId: string) => void;
}

export const FormulaCard = memo(function FormulaCard({
  formula: { id, name, summary, terms },
  subtitle,
  nutrients,
  isApplied,
  onOpen,
  onApply,
}: Props): ReactNode {
  const styles = useStyles();
  const { isSingleColumn, fontScale } = useLayout();
  const buttonWidth = APPLY_BUTTON_WIDTH * fontScale;
  const hiddenCount = terms.length - MAX_BADGE_COUNT;

  function renderTerm({ nutrientId, weight }: FormulaTerm): ReactNode {
    const text = `${getNutrientName(nutrients, nutrientId)} ${formatWeight(weight)}`;
    if (!findNutrient(nutrients, nutrientId)) {
      return <Tag key={nutrientId} text={`${text} · unavailable`} tone="muted" />;
    }
    return <Tag key={nutrientId} text={text} tone={getWeightTone(weight)} />;
  }

  return (
    <Panel isFlush style={[styles.card, isApplied && styles.applied]}>
      <Touchable
        label={`Open ${name}`}
        accessibilityHint={summary}
        onPress={() => onOpen(id)}
        style={styles.body}
      >
        <View
          style={[styles.heading, !isSingleColumn && { marginRight: buttonWidth + spacing.sm }]}
        >
          {!isSingleColumn && <FormulaIcon formulaId={id} size={44} />}
          <View style={layoutStyles.fill}>
            <AppText variant="name" tone="strong">
              {name}
            </AppText>
            <Caption tone={isApplied ? 'accent' : 'muted'}>
              {isApplied ? 'In use' : subtitle}
            </Caption>
          </View>
        </View>
        <View style={layoutStyles.tags}>
          {terms.slice(0, MAX_BADGE_COUNT).map(renderTerm)}
          {hiddenCount > 0 && <Tag text={`${hiddenCount} more`} tone="muted" />}
        </View>
      </Touchable>
      <Touchable
        label={`Apply ${name}`}
        onPress={() => onApply(id)}
        style={
          isSingleColumn ? styles.stackedButton : [styles.cornerButton, { width: buttonWidth }]
        }
      >
        <View style={styles.pill}>
          <AppText variant="bodyStrong" tone="accent">
            Apply
          </AppText>
        </View>
      </Touchable>
    </Panel>
  );
});

const useStyles = createThemedStyles((theme) => ({
  card: { marginBottom: DENSE_PADDING },
  applied: { borderColor: theme.accentFill },
  body: { gap: DENSE_PADDING, padding: spacing.md, borderRadius: radius.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: DENSE_PADDING },
  cornerButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderRadius: radius.pill,
  },
  stackedButton: { margin: spacing.md, marginTop: 0, borderRadius: radius.pill },
  pill: {
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: getTint(theme.text.accent),
  },
}));
