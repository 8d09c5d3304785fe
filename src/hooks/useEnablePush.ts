import { useMutation } from '@tanstack/react-query';

import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that prompts for notifications, or opens Settings when no prompt is left. */
export function useEnablePush(): () => void {
  const { adapters, pushRegistration } = useServices();
  return useMutation({
    async mutationFn() {
      if (!(await pushRegistration.requestPermission())) await adapters.device.openSettings();
    },
    onError: useToast().showError,
  }).mutate;
}
