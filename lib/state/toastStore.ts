import { create } from 'zustand';

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let nextToastId = 0;

export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { id: nextToastId++, message, action } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export const WRITE_FAILURE_MESSAGE =
  'That could not be saved. Your storage may be full. What you saved before is safe.';

export function showWriteFailure(): void {
  showToast(WRITE_FAILURE_MESSAGE);
}
