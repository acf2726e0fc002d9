import type { ReactNode } from 'react';

import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';

interface Props {
  /** What the screen edits, such as "recipe". */
  noun: string;
  hasUnsavedChanges: boolean;
}

/** Asks for confirmation before navigation removes an editor that has unsaved changes. */
export function LeaveGuard({ noun, hasUnsavedChanges }: Props): ReactNode {
  const leaveRequest = useLeaveGuard(hasUnsavedChanges);
  if (!leaveRequest) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message={`This ${noun} has changes that are not saved.`}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...leaveRequest}
    />
  );
}
