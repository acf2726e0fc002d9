import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { getResultLabel, type ResultRowProps } from './resultRowProps';
import { describeFood } from '../common/describeFood';
import { MarkLine } from '../person/MarkLine';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { QuantityText } from '../ui/QuantityText';
import { TextSegments } from '../ui/TextSegments';
import { Touchable } from '../ui/Touchable';

/** Another form of the food above it. */
export function FormResult(props: ResultRowProps): ReactNode {
  const { food, energy, badge, marks, isFavourite, showsLocalName, splitText, ...touchableProps } =
    props;
  const styles = useStyles();
  const { isSingleColumn } = useLayout();
  return (
    <Touchable
      label={getResultLabel(props)}
      style={[styles.card, !isSingleColumn && styles.row]}
      {...touchableProps}
    >
      <View style={!isSingleColumn && layoutStyles.fill}>
        <AppText variant="small">
          <TextSegments segments={splitText(describeFood(food, showsLocalName) || food.title)} />
        </AppText>
        <Caption>{badge}</Caption>
        <MarkLine marks={marks} />
      </View>
      {isFavourite && <Icon name="star" size={14} tone="accent" />}
      {energy && <QuantityText quantity={energy} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    gap: spacing.sm,
    marginBottom: spacing.xs,
    marginLeft: spacing.lg,
    paddingHorizontal: DENSE_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: theme.field,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
}));
