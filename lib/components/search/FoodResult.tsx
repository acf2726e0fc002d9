import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CompositionPart } from '@/lib/nutrition/detail/composition';
import { formatCount } from '@/lib/nutrition/numbers';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { CONTENT_WIDTH, DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { MacroBar } from './MacroBar';
import { getResultLabel, type ResultRowProps } from './resultRowProps';
import { FoodCard } from '../common/FoodCard';
import { FoodLine } from '../common/FoodLine';
import { MarkLine } from '../person/MarkLine';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The screen's and the card's padding, the icon and a source badge. */
const DETAILS_INSET = 170;
const FORMS_BUTTON_WIDTH = 76;

interface Props extends ResultRowProps {
  macros: readonly CompositionPart[];
  /** Precedes the details. */
  note: string | null;
  isShortened: boolean;
  /** Null if the food has no other form. */
  forms: { count: number; hasFavourite: boolean; isExpanded: boolean; onToggle: () => void } | null;
}

export function FoodResult(props: Props): ReactNode {
  const { food, energy, badge, note, forms, isFavourite } = props;
  const styles = useStyles();
  const { width, isSingleColumn, fontScale } = useLayout();
  const detailsWidth = Math.min(width, CONTENT_WIDTH) - DETAILS_INSET;
  const formsInset = isSingleColumn
    ? { paddingBottom: spacing.lg * fontScale }
    : { paddingRight: FORMS_BUTTON_WIDTH * fontScale };
  return (
    <View>
      <FoodCard
        label={getResultLabel(props)}
        testID={props.testID}
        disabled={props.disabled}
        onPress={props.onPress}
      >
        <FoodLine
          food={food}
          quantity={energy}
          badge={badge}
          note={note}
          showsLocalName={props.showsLocalName}
          maxDetailLines={2}
          maxDetailsWidth={props.isShortened ? detailsWidth : undefined}
          splitText={props.splitText}
        >
          <MarkLine marks={props.marks} />
        </FoodLine>
        <MacroBar macros={props.macros} legendStyle={forms && formsInset} />
        {(isFavourite || forms?.hasFavourite) && (
          <View style={[styles.star, isSingleColumn ? styles.cornerStar : styles.iconStar]}>
            <Icon name={isFavourite ? 'star' : 'star-outline'} size={14} tone="accent" />
          </View>
        )}
      </FoodCard>
      {forms && (
        <Touchable
          label={`${formatCount(forms.count, 'form')} of ${food.title}${forms.hasFavourite ? ', with a favourite' : ''}`}
          aria-expanded={forms.isExpanded}
          onPress={forms.onToggle}
          style={styles.formsButton}
        >
          <Caption tone="accent">{formatCount(forms.count, 'form')}</Caption>
          <Icon name={forms.isExpanded ? 'chevron-up' : 'chevron-down'} size={14} tone="accent" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  star: {
    position: 'absolute',
    top: 5,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: theme.card,
  },
  iconStar: { left: 40 },
  cornerStar: { right: 5 },
  formsButton: {
    position: 'absolute',
    right: 0,
    bottom: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: DENSE_PADDING,
    borderRadius: radius.card,
  },
}));
