import { Suspense, use, useDeferredValue, useEffect, type ReactNode } from 'react';

const PENDING_PROMISE = new Promise<never>(() => {});

function SuspendedContent(): ReactNode {
  return use(PENDING_PROMISE);
}

interface Props {
  onFinish: () => void;
  children: ReactNode;
}

/**
 * Renders `children` at a priority that any input interrupts. They never commit, so they show no
 * view and run no effect.
 */
export function DiscardedRender({ onFinish, children }: Props): ReactNode {
  const isRendered = useDeferredValue(true, false);
  useEffect(() => {
    if (isRendered) onFinish();
  }, [isRendered, onFinish]);
  return (
    isRendered && (
      <Suspense>
        {children}
        <SuspendedContent />
      </Suspense>
    )
  );
}
