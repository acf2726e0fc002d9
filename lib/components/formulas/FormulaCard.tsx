import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Nutrient } from '@/lib/nutrition/nutrient';
import { findNutrient, getNutrientName } from '@/lib/nutrition/nutrientNames';
import { formatWeight, type Formula, type FormulaTerm } from '@/lib/nutrition/scores/formula';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius, spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Tag } from '../ui/Tag';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';

interface Props {
  formula: Formula & { summary?: string };
  nutrients: readonly Nutrient[];
  isApplied: boolean;
  onOpen: () => void;
  onApply: () => void;
  onShowBestPicks?: () => void;
}

export function FormulaCard({
  formula,
  nutrients,
  isApplied,
  onOpen,
  onApply,
  onShowBestPicks,
}: Props): ReactNode {
  const styles = useStyles();
  const { name, summary, terms } = formula;

  function renderTerm({ nutrientId, weight }: FormulaTerm): ReactNode {
    const text = `${getNutrientName(nutrients, nutrientId)} ${formatWeight(weight)}`;
    if (!findNutrient(nutrients, nutrientId)) {
      return <Tag key={nutrientId} text={`${text} · unavailable`} tone="muted" />;
    }
    return <Tag key={nutrientId} text={text} tone={weight > 0 ? 'good' : 'bad'} />;
  }

  return (
    <Panel isFlush style={isApplied && styles.applied}>
      <Touchable
        label={`Open ${name}`}
        accessibilityHint={summary}
        onPress={onOpen}
        style={styles.body}
      >
        <View style={layoutStyles.row}>
          <View style={[layoutStyles.fill, layoutStyles.wrap]}>
            <AppText variant="heading" tone="strong" style={styles.name}>
              {name}
            </AppText>
            {isApplied && <Tag text="In use" />}
          </View>
          <Icon name="chevron-forward" />
        </View>
        {summary !== undefined && <AppText tone="muted">{summary}</AppText>}
        <View style={layoutStyles.tags}>{terms.map(renderTerm)}</View>
      </Touchable>
      <View style={[layoutStyles.spread, styles.actions]}>
        <TextButton text="Apply" label={`Apply ${name}`} icon="podium-outline" onPress={onApply} />
        {onShowBestPicks && (
          <TextButton
            text="Best picks"
            label={`Best picks for ${name}`}
            icon="sparkles"
            onPress={onShowBestPicks}
          />
        )}
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles((theme) => ({
  applied: { borderColor: theme.accentFill },
  body: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.card },
  name: { maxWidth: '100%' },
  actions: { paddingHorizontal: spacing.md, borderTopWidth: 1, borderTopColor: theme.raised },
}));
