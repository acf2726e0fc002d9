import { useLayoutEffect, useRef, useState, type Ref } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface MeasuredViewProps {
  ref: Ref<View>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Returns a view's height, known before the first paint, and the props that measure it. */
export function useMeasuredHeight(): [number, MeasuredViewProps] {
  const ref = useRef<View>(null);
  const [height, setHeight] = useState(0);
  useLayoutEffect(() => setHeight(ref.current?.offsetHeight ?? 0), []);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser measures every view under a pushed screen as 0 by 0.
    if (layout.width > 0) setHeight(layout.height);
  }
  return [height, { ref, onLayout }];
}
