import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';

import { revealFocusedInput } from './keyboard/revealFocusedInput';
import { SCROLL_KEYBOARD_PROPS } from './keyboard/scrollKeyboardProps';

interface Props {
  /** 0 lets a keyboard scroll content that has no control. */
  tabIndex?: 0;
  children: ReactNode;
}

/** A screen's scrolling content, in the centred column. */
export function ScrollColumn({ tabIndex, children }: Props): ReactNode {
  const { column, stack, scrollEnd } = layoutStyles;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={tabIndex}
      onLayout={() => revealFocusedInput(scrollRef.current)}
      contentContainerStyle={[column, stack, scrollEnd]}
      {...SCROLL_KEYBOARD_PROPS}
    >
      {children}
    </ScrollView>
  );
}
