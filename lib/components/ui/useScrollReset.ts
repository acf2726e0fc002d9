import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Returns the list to offset 0 whenever `resetKey` changes. */
export function useScrollReset<T>(
  listRef: RefObject<FlashListRef<T> | null>,
  resetKey: unknown
): void {
  const appliedResetKey = useRef(resetKey);
  useLayoutEffect(() => {
    // The effect also runs when a frozen tab is shown again.
    if (appliedResetKey.current === resetKey) return;
    appliedResetKey.current = resetKey;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, resetKey]);
}
