import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FaultScreen } from '@/lib/components/welcome/FaultScreen';
import { LoadingScreen } from '@/lib/components/welcome/LoadingScreen';
import { Welcome } from '@/lib/components/welcome/Welcome';
import { acceptDisclaimer, usePreferencesStore } from '@/lib/state/preferencesStore';
import { useStartupStore } from '@/lib/state/startupStore';

import { STARTUP_MESSAGES } from './startupMessages';
import { AppNavigator } from '../navigation/AppNavigator';

/** Shows the disclaimer, a start-up fault or the app, which mounts behind the splash screen. */
export function StartupGate({ isSplashVisible }: { isSplashVisible: boolean }): ReactNode {
  const status = useStartupStore((state) => state.status);
  const isAccepted = usePreferencesStore((state) => state.disclaimerAcceptedAt !== null);

  if (!isAccepted && status !== 'blocked-by-other-tab')
    return <Welcome onAccept={acceptDisclaimer} />;
  if (status !== 'opening' && status !== 'ready' && status !== 'reinstalling')
    return <FaultScreen {...STARTUP_MESSAGES[status]} />;
  const isOpening = status === 'opening';
  return (
    <>
      <AppNavigator />
      {status !== 'ready' && !isSplashVisible && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingScreen label={`${isOpening ? 'Opening' : 'Reinstalling'} the food data`} />
        </View>
      )}
    </>
  );
}
