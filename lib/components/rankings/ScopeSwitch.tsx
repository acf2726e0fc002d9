import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { Touchable } from '../ui/Touchable';

const OPTIONS = [
  { value: true, text: 'Everyday', testID: 'everyday-foods' },
  { value: false, text: 'All foods', testID: 'all-foods' },
];
/** The face is lower than the touch target by this much at the top and at the bottom. */
const FACE_INSET = 5;

interface Props {
  isEveryday: boolean;
  onChange: (isEveryday: boolean) => void;
}

export function ScopeSwitch({ isEveryday, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <View role="radiogroup" aria-label="Foods to rank" style={styles.container}>
      <View style={[styles.face, styles.track]} />
      {OPTIONS.map(({ value, text, testID }) => (
        <Touchable
          key={text}
          role="radio"
          label={text}
          aria-checked={value === isEveryday}
          testID={testID}
          onPress={() => onChange(value)}
          style={[styles.option, isCompact && styles.compactOption]}
        >
          {value === isEveryday && (
            <View style={styles.face}>
              <GradientFill borderRadius={radius.pill} />
            </View>
          )}
          <AppText
            variant={isCompact ? 'captionStrong' : 'bodyStrong'}
            tone={value === isEveryday ? 'onAccent' : 'muted'}
          >
            {text}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { flexDirection: 'row' },
  face: { position: 'absolute', top: FACE_INSET, bottom: FACE_INSET, left: 0, right: 0 },
  track: { borderRadius: radius.pill, backgroundColor: theme.isDark ? theme.field : theme.raised },
  option: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radius.pill },
  compactOption: { paddingHorizontal: DENSE_PADDING },
}));
