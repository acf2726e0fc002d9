import { create } from 'zustand';

import { describeWriteFailure } from '@/lib/user/describeWriteFailure';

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

export function showWriteFailure(error: unknown): void {
  showToast(describeWriteFailure(error));
}

/** Offers to undo what `message` reports. Returns a function that withdraws the offer. */
export function showUndoToast(message: string, undoAction: () => void | Promise<void>): () => void {
  const onPress = (): void => void Promise.resolve(undoAction()).catch(showWriteFailure);
  const action = { label: 'Undo', onPress };
  showToast(message, action);
  return () => {
    if (useToastStore.getState().toast?.action === action) dismissToast();
  };
}
