import { Fragment, memo, type ReactNode } from 'react';
import { Text, View, type StyleProp, type TextStyle } from 'react-native';

import { COMPONENT_LABELS, type CompositionPart } from '@/lib/nutrition/detail/composition';
import { formatNumber } from '@/lib/nutrition/numbers';
import { MISSING_VALUE_TEXT } from '@/lib/nutrition/quantity';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { compositionColors } from '@/lib/theme/themes';
import { BAR_HEIGHT, radius } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { Caption } from '../ui/Caption';

function formatGrams(grams: number | null): string {
  if (grams === null) return MISSING_VALUE_TEXT;
  return `${formatNumber(Number(grams.toFixed(grams < 10 ? 1 : 0)))}\u00a0g`;
}

const LegendDot = memo(function LegendDot({ color }: { color: string }): ReactNode {
  return <Text style={{ color }}>●</Text>;
});

interface Props {
  macros: readonly CompositionPart[];
  legendStyle?: StyleProp<TextStyle>;
}

/** The proportions of protein, carbohydrate and fat, above their amounts. */
export function MacroBar({ macros, legendStyle }: Props): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <>
      <View style={styles.track}>
        {macros.map(({ id, grams }) =>
          grams ? (
            <View key={id} style={{ flex: grams * 100, backgroundColor: compositionColors[id] }} />
          ) : null
        )}
      </View>
      <Caption style={legendStyle}>
        {macros.map(({ id, grams }) => (
          <Fragment key={id}>
            <LegendDot color={compositionColors[id]} />
            {`\u00a0${isCompact ? COMPONENT_LABELS[id][0] : COMPONENT_LABELS[id]}\u00a0${formatGrams(grams)}  `}
          </Fragment>
        ))}
      </Caption>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    gap: 2,
    marginTop: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: theme.raised,
  },
}));
