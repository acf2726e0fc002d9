import { useLayoutEffect, useState } from 'react';

/**
 * Holds a native control's new value for one commit. An overlay's props arrive one commit after
 * its owner's state, and in between React Native would write the old value back to the control,
 * which moves the caret and breaks Hangul composition.
 */
export function useImmediateValue<T>(
  value: T | undefined,
  onChange: ((value: T) => void) | undefined
): [T | undefined, (value: T) => void] {
  const [pendingValue, setPendingValue] = useState<T>();
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Batched with the overlay's update.
    if (pendingValue !== undefined) setPendingValue(undefined);
  }, [pendingValue]);

  function changeValue(nextValue: T): void {
    setPendingValue(nextValue);
    onChange?.(nextValue);
  }
  return [pendingValue ?? value, changeValue];
}
