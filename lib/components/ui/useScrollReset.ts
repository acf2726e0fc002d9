import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Returns the list to offset 0 whenever `resetKey` changes, unless `isAtTop` is true. */
export function useScrollReset<T>(
  listRef: RefObject<FlashListRef<T> | null>,
  resetKey: unknown,
  isAtTop = false
): void {
  const appliedResetKey = useRef(resetKey);
  useLayoutEffect(() => {
    if (appliedResetKey.current === resetKey) return;
    appliedResetKey.current = resetKey;
    if (!isAtTop) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, resetKey, isAtTop]);
}
