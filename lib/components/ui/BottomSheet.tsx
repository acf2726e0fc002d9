import type { ReactNode } from 'react';

import { useIsMotionReduced } from '@/lib/theme/useIsMotionReduced';

import { Overlay } from './overlay/Overlay';
import { SHEET_EXIT_MS } from './overlay/SheetFrame';
import { SheetLayout, type SheetProps } from './overlay/SheetLayout';

/** Open while it is mounted. It belongs to its screen, so it stays open under a pushed one. */
export function BottomSheet(props: SheetProps): ReactNode {
  const exitMs = useIsMotionReduced() ? 0 : SHEET_EXIT_MS;
  return (
    <Overlay label={props.title} exitMs={exitMs} onRequestClose={props.onClose}>
      <SheetLayout {...props} />
    </Overlay>
  );
}
