import { useEffect, useRef, type ReactNode } from 'react';
import type { Text } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';

import { focusForScreenReader } from './focusForScreenReader';
import { AppText } from '../AppText';

interface Props {
  title: string;
  /** False while the overlay is still sliding in. */
  isInView?: boolean;
}

/** The heading at which a screen reader enters a sheet or dialog. */
export function OverlayTitle({ title, isInView = true }: Props): ReactNode {
  const textRef = useRef<Text>(null);
  useEffect(() => {
    if (isInView) focusForScreenReader(textRef.current);
  }, [isInView]);
  return (
    <AppText
      ref={textRef}
      variant="heading"
      tone="strong"
      headingLevel={1}
      style={layoutStyles.shrink}
    >
      {title}
    </AppText>
  );
}
