import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const IsMotionReducedContext = createContext(false);

/** For the provider. Reanimated's own hook would evaluate that library before the first frame. */
export function useSystemMotionSetting(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) setIsReduced(true);
    });
  }, []);
  return isReduced;
}

export function useIsMotionReduced(): boolean {
  return useContext(IsMotionReducedContext);
}
