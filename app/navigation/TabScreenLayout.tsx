import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { StackParamList } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { ServicesGate } from '../startup/ServicesGate';

/** Mounts a tab when it is first shown, so that a link to a pushed screen loads nothing beneath it. */
function TabScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const stackNavigation = useNavigation().getParent<NativeStackNavigationProp<StackParamList>>();
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);

  // A back swipe reveals the tab before it has the focus.
  useEffect(
    () =>
      stackNavigation.addListener('transitionStart', ({ data }) => {
        if (!data.closing) setIsMounted(true);
      }),
    [stackNavigation]
  );

  return isMounted && children;
}

export function renderTabScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <TabScreenLayout>
      <ScreenBoundary>
        <ServicesGate>{children}</ServicesGate>
      </ScreenBoundary>
    </TabScreenLayout>
  );
}
