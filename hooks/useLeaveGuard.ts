import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useUnloadWarning } from './useUnloadWarning';

interface LeaveRequest {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Holds back navigation away from the screen, and returns the request for the user to decide. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveRequest | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  useUnloadWarning(hasUnsavedChanges);

  if (!blockedAction) return null;
  return {
    onConfirm: () => {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    onCancel: () => setBlockedAction(null),
  };
}
