import { renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/lib/components/ui/overlay/OverlayHost';
import { ThemeProvider } from '@/lib/theme/ThemeProvider';

export const FRAME = { x: 0, y: 0, width: 390, height: 844 };
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function PhoneProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={{ frame: FRAME, insets: INSETS }}>
        <ThemeProvider isDark>
          <OverlayHost>{children}</OverlayHost>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function renderOnPhone(element: ReactElement, { fontScale = 1 } = {}) {
  const size = { ...FRAME, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
  return renderAsync(element, { wrapper: PhoneProviders });
}
