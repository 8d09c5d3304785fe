import { describeError } from '@/utils/apiError';

import { useServices } from './useServices';

interface ToastActions {
  showSuccess(message: string): void;
  showWarning(message: string): void;
  showError(error: unknown): void;
}

export function useToast(): ToastActions {
  const { showToast } = useServices().stores.toast.getState();
  return {
    showSuccess: (message) => showToast('success', message),
    showWarning: (message) => showToast('warning', message),
    showError: (error) => showToast('danger', describeError(error)),
  };
}
