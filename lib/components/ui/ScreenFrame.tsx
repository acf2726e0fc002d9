import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useTheme } from '@/lib/theme/themeContext';

import { IsCoveredContext } from './overlay/overlayContext';

interface Props {
  /** For a screen without the tab bar, which otherwise covers the bottom inset. */
  hasBottomInset?: boolean;
  children?: ReactNode;
}

/** Keeps a screen's content, footer included, clear of the system bars and the keyboard. */
export function ScreenFrame({ hasBottomInset, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isCovered = useContext(IsCoveredContext);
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
      <KeyboardAvoidingView enabled={!isCovered} behavior="padding" style={layoutStyles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
