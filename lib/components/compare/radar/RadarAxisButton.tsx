import type { ReactNode } from 'react';

import type { Comparison } from '@/lib/nutrition/compare/comparison';
import { getAxisPoint } from '@/lib/nutrition/compare/radarGeometry';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { describeRadarValues } from './describeRadarValues';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

const LABEL_WIDTH = 80;
const LABEL_GAP = 31;
const NOTE_HEIGHT = 14;
/** More letters than this would wrap, so they are counted. */
const MAX_LISTED_SLOTS = 2;
/** Labels are wider than high, so those at the sides move further out. */
const SIDE_LABEL_SHIFT = { x: 14, y: 14 };

interface Props {
  comparison: Comparison;
  axisIndex: number;
  chartRadius: number;
  isSelected: boolean;
  onPress: () => void;
}

/** An axis's label, positioned from the centre of its parent. */
export function RadarAxisButton({
  comparison,
  axisIndex,
  chartRadius,
  isSelected,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const { radarAxes, foods } = comparison;
  const axis = radarAxes[axisIndex];
  const { name } = axis.row.nutrient;
  const values = describeRadarValues(comparison, axis).map(
    (valueText, index) => `${foods[index].label} ${valueText}`
  );
  const missingSlots = foods.filter((_, index) => !axis.values[index]).map((food) => food.slot);

  const { x, y } = getAxisPoint(axisIndex, radarAxes.length, chartRadius + LABEL_GAP);
  const side = Math.sign(Math.round(x));
  const offsetX = x + side * SIDE_LABEL_SHIFT.x;
  // The note goes on the name's outer side, clear of the arrows.
  const noteShift = missingSlots.length > 0 ? NOTE_HEIGHT / 2 : 0;
  const offsetY = y + Math.sign(y) * (Math.abs(side) * SIDE_LABEL_SHIFT.y + noteShift);
  const position = { marginLeft: offsetX - LABEL_WIDTH / 2, marginTop: offsetY - TOUCH_TARGET / 2 };
  return (
    <Touchable
      label={`${name} axis: ${values.join('; ')}`}
      onPress={onPress}
      style={[styles.button, y < 0 && styles.upperButton, position]}
    >
      <AppText
        variant={fontScale > 1 ? 'tiny' : 'captionStrong'}
        tone={isSelected ? 'strong' : 'muted'}
        style={[styles.name, isSelected && styles.selectedName]}
      >
        {name}
      </AppText>
      {missingSlots.length > 0 && (
        <AppText variant="tiny" tone="caution" style={styles.missingText}>
          {missingSlots.length > MAX_LISTED_SLOTS ? missingSlots.length : missingSlots.join(', ')}{' '}
          missing
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: LABEL_WIDTH,
    alignItems: 'center',
    borderRadius: radius.badge,
  },
  upperButton: { flexDirection: 'column-reverse' },
  name: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.badge,
  },
  selectedName: { borderColor: theme.outline, backgroundColor: theme.raised },
  missingText: { textAlign: 'center' },
}));
