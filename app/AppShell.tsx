import { useFonts } from 'expo-font';
import { useDeferredValue, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useSplashScreen } from '@/hooks/useSplashScreen';
import { TILE_FONT_ASSETS } from '@/lib/components/common/IconTile';
import { ICON_FONT_ASSETS } from '@/lib/components/ui/Icon';
import { OverlayHost } from '@/lib/components/ui/overlay/OverlayHost';
import { RecoveryBoundary } from '@/lib/components/ui/RecoveryBoundary';
import { usePreferencesStore } from '@/lib/state/preferencesStore';
import { ThemeProvider } from '@/lib/theme/ThemeProvider';
import { FONT_ASSETS } from '@/lib/theme/typography';
import { useNativeColorScheme } from '@/lib/theme/useNativeColorScheme';

import { StartupGate } from './startup/StartupGate';
import { ToastHost } from './ToastHost';

/** Loads the fonts, and provides what every screen needs. */
export function AppShell(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    ...FONT_ASSETS,
    ...ICON_FONT_ASSETS,
    ...TILE_FONT_ASSETS,
  });
  const arePreferencesLoaded = usePreferencesStore((state) => state.isLoaded);
  const themeChoice = usePreferencesStore((state) => state.themeChoice);
  useNativeColorScheme(themeChoice);
  const systemScheme = useColorScheme();
  // A deferred render yields between components, so the start-up queries proceed during it.
  const canRender = useDeferredValue(
    arePreferencesLoaded && (areFontsLoaded || fontError !== null)
  );
  const isSplashVisible = useSplashScreen(canRender);
  const isDark = (themeChoice === 'system' ? systemScheme : themeChoice) !== 'light';

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {canRender && (
          <ThemeProvider isDark={isDark}>
            <RecoveryBoundary>
              <OverlayHost>
                <StartupGate isSplashVisible={isSplashVisible} />
              </OverlayHost>
            </RecoveryBoundary>
            <ToastHost />
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
