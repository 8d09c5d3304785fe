import { createStore, type StoreApi } from 'zustand';

const MAX_TOAST_COUNT = 3;

export interface Toast {
  tone: 'success' | 'warning' | 'danger';
  /** Identifies the toast: showing the same message again replaces it. */
  message: string;
}

export interface ToastState {
  toasts: Toast[];
  showToast(tone: Toast['tone'], message: string): void;
  dismissToast(message: string): void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set, get) => ({
    toasts: [],
    showToast(tone, message) {
      get().dismissToast(message);
      set({ toasts: [...get().toasts, { tone, message }].slice(-MAX_TOAST_COUNT) });
    },
    dismissToast(message) {
      set({ toasts: get().toasts.filter((toast) => toast.message !== message) });
    },
  }));
}
