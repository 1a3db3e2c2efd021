import { create } from 'zustand';

export interface ToastRequest {
  message: string;
  /** A `busy` toast stays until it is hidden or replaced. */
  tone?: 'success' | 'danger' | 'busy';
  action?: { label: string; onPress: () => unknown };
}

export const useToastStore = create<{ toast: ToastRequest | null }>(() => ({ toast: null }));

/** Replaces the current toast. */
export function showToast(toast: ToastRequest): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

const BUSY_DELAY_MS = 600;

/** Shows `message` while `operation` is pending, unless it settles quickly. */
export function showToastWhileSlow<Result>(
  operation: Promise<Result>,
  message: string,
): Promise<Result> {
  const toast: ToastRequest = { tone: 'busy', message };
  const initialToast = useToastStore.getState().toast;
  const timer = setTimeout(() => {
    const currentToast = useToastStore.getState().toast;
    // A toast that appeared meanwhile holds the error or the Undo of an earlier write.
    const isReplaceable = currentToast === initialToast || currentToast?.tone === 'busy';
    if (!currentToast || isReplaceable) showToast(toast);
  }, BUSY_DELAY_MS);
  return operation.finally(() => {
    clearTimeout(timer);
    if (useToastStore.getState().toast === toast) hideToast();
  });
}
