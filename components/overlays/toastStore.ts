import { create } from 'zustand';

export interface ToastRequest {
  message: string;
  tone?: 'success' | 'danger';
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
