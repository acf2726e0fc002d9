import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { OverlayHost } from '@/lib/components/ui/overlay/OverlayHost';

import { ScreenBoundary } from './ScreenBoundary';

/** Each screen hosts its own sheets, so a pushed screen covers them and Back finds them open. */
function StackScreenLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScreenBoundary>
      <OverlayHost isFocused={useIsFocused()}>{children}</OverlayHost>
    </ScreenBoundary>
  );
}

export function renderStackScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <StackScreenLayout>{children}</StackScreenLayout>;
}
