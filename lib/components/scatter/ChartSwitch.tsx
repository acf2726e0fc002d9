import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const OPTIONS = [
  { value: false, text: 'List', testID: 'show-list' },
  { value: true, text: 'Chart', testID: 'show-chart' },
];
const FACE_HEIGHT = 26;
/** The face is lower than the touch target by this much at the top and at the bottom. */
const FACE_INSET = (TOUCH_TARGET - FACE_HEIGHT) / 2;

const TEXT_WIDTH = 56;
const TOTAL_PADDING = 44;

export function useChartSwitchWidth(): number {
  return TEXT_WIDTH * useLayout().fontScale + TOTAL_PADDING;
}

interface Props {
  isChart: boolean;
  onChange: (isChart: boolean) => void;
}

/** Sits in its parent's top right corner, where the count line leaves room for it. */
export function ChartSwitch({ isChart, onChange }: Props): ReactNode {
  const styles = useStyles();
  const minWidth = useChartSwitchWidth();
  return (
    <View role="radiogroup" aria-label="Show as" style={[styles.container, { minWidth }]}>
      <View style={[styles.face, styles.track]} />
      {OPTIONS.map(({ value, text, testID }) => (
        <Touchable
          key={text}
          role="radio"
          label={text}
          aria-checked={value === isChart}
          testID={testID}
          onPress={() => onChange(value)}
          style={styles.option}
        >
          {value === isChart && <View style={[styles.face, styles.thumb]} />}
          <AppText variant="captionStrong" tone={value === isChart ? 'strong' : 'muted'}>
            {text}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { position: 'absolute', top: -7, right: 0, flexDirection: 'row' },
  face: {
    position: 'absolute',
    top: FACE_INSET,
    bottom: FACE_INSET,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
  },
  track: { backgroundColor: theme.isDark ? theme.field : theme.raised },
  thumb: {
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.isDark ? theme.outline : theme.card,
  },
  option: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    paddingVertical: FACE_INSET + 2,
    borderRadius: radius.pill,
  },
}));
