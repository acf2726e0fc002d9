import { isRunningInExpoGo } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { useDeferredValue, type ReactNode } from 'react';

import { useStartup } from '@/hooks/useStartup';
import type { ServiceProviders } from '@/lib/state/services';

import { AppShell } from './AppShell';

/** Android's default fade covers the first rows for 400 ms. */
const SPLASH_FADE_MS = 150;

void SplashScreen.preventAutoHideAsync();
if (!isRunningInExpoGo()) SplashScreen.setOptions({ duration: SPLASH_FADE_MS });

export function Root({ providers }: { providers: ServiceProviders }): ReactNode {
  useStartup(providers);
  // SQLite starts on its own thread before the interface's modules are evaluated.
  const hasStarted = useDeferredValue(true, false);
  return hasStarted && <AppShell />;
}
