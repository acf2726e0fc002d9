import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '@/lib/nutrition/numbers';
import { DENSE_PADDING, radius } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** The width that a row's last line of text leaves free for the button, in unscaled text. */
export const FORMS_BUTTON_WIDTH = 70;
/** The height of a row's bar with the gaps above and below it. */
const BAR_AREA_HEIGHT = 24;
const DENSE_BAR_AREA_HEIGHT = 18;

interface Props {
  foodTitle: string;
  formCount: number;
  isDense: boolean;
  onPress: () => void;
}

/** Ends a row's last line of text or, with large text, follows the row. */
export function FormsButton({ foodTitle, formCount, isDense, onPress }: Props): ReactNode {
  const text = formatCount(formCount, 'form');
  const cornerStyle = [styles.inCorner, isDense && styles.dense];
  const style = [styles.button, !useLayout().isSingleColumn && cornerStyle];
  return (
    <Touchable label={`${text} of ${foodTitle}`} onPress={onPress} style={style}>
      <AppText variant="captionStrong" tone="accent">{`${text} ›`}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: DENSE_PADDING, borderRadius: radius.card },
  inCorner: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    paddingLeft: 0,
    paddingBottom: BAR_AREA_HEIGHT,
  },
  dense: { paddingBottom: DENSE_BAR_AREA_HEIGHT },
});
