import type { ReactNode } from 'react';

import { useStartupStore } from '@/lib/state/startupStore';

/** Holds back a screen's content, because the navigator mounts while the services are opening. */
export function ServicesGate({ children }: { children: ReactNode }): ReactNode {
  return useStartupStore((state) => state.status !== 'opening') && children;
}
