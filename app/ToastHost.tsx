import type { ReactNode } from 'react';

import { ToastBar } from '@/lib/components/ui/ToastBar';
import { dismissToast, useToastStore } from '@/lib/state/toastStore';

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  return (
    <ToastBar
      key={toast.id}
      message={toast.message}
      action={toast.action}
      onDismiss={dismissToast}
    />
  );
}
