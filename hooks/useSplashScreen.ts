import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { usePreferencesStore } from '@/lib/state/preferencesStore';
import { useStartupStore } from '@/lib/state/startupStore';

/** A longer start, such as one that installs the catalog, shows its progress instead. */
const SPLASH_TIMEOUT_MS = 700;

/**
 * Keeps the splash screen until `canRender` is true, and then while the services open behind it.
 * Returns true while it is visible.
 */
export function useSplashScreen(canRender: boolean): boolean {
  const isOpening = useStartupStore((state) => state.status === 'opening');
  const isAccepted = usePreferencesStore((state) => state.disclaimerAcceptedAt !== null);
  const [isVisible, setIsVisible] = useState(true);
  if (isVisible && canRender && !(isOpening && isAccepted)) setIsVisible(false);

  useEffect(() => {
    if (!canRender) return;
    if (!isVisible) return SplashScreen.hide();
    const timeout = setTimeout(() => setIsVisible(false), SPLASH_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [canRender, isVisible]);
  return isVisible;
}
