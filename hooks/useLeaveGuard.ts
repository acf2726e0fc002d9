import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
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
  const routeKey = useRoute().key;
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    setBlockedAction(data.action);
    // The question appears in this screen, so any screens above it close.
    const routes = navigation.getState()?.routes ?? [];
    const coveringCount = routes.length - 1 - routes.findIndex(({ key }) => key === routeKey);
    if (coveringCount > 0) navigation.dispatch(StackActions.pop(coveringCount));
  });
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
