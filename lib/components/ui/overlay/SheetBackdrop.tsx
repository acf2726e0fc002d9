import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';

import { useTapFilter } from '../useTapFilter';

interface Props {
  /** From −1, closed, to 0, open. */
  sheetIndex: SharedValue<number>;
  /** Without it, taps pass through to the screen. */
  onPress?: () => void;
}

export function SheetBackdrop({ sheetIndex, onPress }: Props): ReactNode {
  const styles = useStyles();
  const acceptTap = useTapFilter();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: sheetIndex.get() + 1 }));
  return (
    <Animated.View aria-hidden pointerEvents="box-none" style={[styles.backdrop, fadeStyle]}>
      {onPress && (
        <Pressable
          testID="sheet-backdrop"
          tabIndex={-1}
          onPress={(event) => acceptTap(event) && onPress()}
          style={layoutStyles.fill}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: theme.backdrop },
}));
