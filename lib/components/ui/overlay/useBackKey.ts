import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's Back, or a browser's Escape, ahead of the navigator. */
export function useBackKey(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
