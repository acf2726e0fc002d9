import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/lib/theme/themeContext';

interface Props {
  /** For a screen without the tab bar, which otherwise covers the bottom inset. */
  hasBottomInset?: boolean;
  children?: ReactNode;
}

export function ScreenFrame({ hasBottomInset, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const style = {
    flex: 1,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
    backgroundColor: useTheme().screen,
  };
  return (
    <View role="main" style={style}>
      {children}
    </View>
  );
}
