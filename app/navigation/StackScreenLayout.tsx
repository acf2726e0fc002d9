import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { IsCoveredContext } from '@/lib/components/ui/overlay/overlayContext';
import { OverlayHost } from '@/lib/components/ui/overlay/OverlayHost';

import { ScreenBoundary } from './ScreenBoundary';
import { ServicesGate } from '../startup/ServicesGate';

/** A swipe on a sheet would pop the screen under it, with whatever was typed in the sheet. */
function BackSwipeLock(): ReactNode {
  const navigation = useNavigation();
  const isCovered = useContext(IsCoveredContext);
  useEffect(() => navigation.setOptions({ gestureEnabled: !isCovered }), [navigation, isCovered]);
  return null;
}

/** Each screen hosts its own sheets, so a pushed screen covers them and Back finds them open. */
function StackScreenLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScreenBoundary>
      <OverlayHost isFocused={useIsFocused()}>
        {children}
        {Platform.OS === 'ios' && <BackSwipeLock />}
      </OverlayHost>
    </ScreenBoundary>
  );
}

interface LayoutArgs {
  route: { name: string };
  children: ReactNode;
}

export function renderStackScreenLayout({ route, children }: LayoutArgs): ReactElement {
  return (
    <StackScreenLayout>
      {route.name === 'Tabs' ? children : <ServicesGate>{children}</ServicesGate>}
    </StackScreenLayout>
  );
}
