import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { CONTENT_WIDTH } from '@/lib/theme/tokens';

interface Props {
  maxWidth?: number;
  /** 0 lets a keyboard scroll content that has no control. */
  tabIndex?: 0;
  children: ReactNode;
}

/** A screen's scrolling content, centred and kept above the keyboard. */
export function ScrollColumn({ maxWidth = CONTENT_WIDTH, tabIndex, children }: Props): ReactNode {
  const { fill, column, stack, scrollEnd } = layoutStyles;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    // iOS adjusts the scroll view's insets. An edge-to-edge Android window is not resized.
    <KeyboardAvoidingView enabled={Platform.OS === 'android'} behavior="padding" style={fill}>
      <ScrollView
        ref={scrollRef}
        tabIndex={tabIndex}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, stack, scrollEnd, { maxWidth }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
