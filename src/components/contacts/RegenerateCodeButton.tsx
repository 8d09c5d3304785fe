import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useStoreProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

export function RegenerateCodeButton(): ReactNode {
  const { api } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const regeneration = useMutation({
    mutationFn: () => api.account.regenerateInviteCode(),
    onSuccess: useStoreProfile(),
    onError: useToast().showError,
  });
  return (
    <>
      <Button
        variant="text"
        label="Get a new invite code"
        isDisabled={regeneration.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Replace your code?"
          body="Your current code will stop working. Your contacts stay as they are."
          confirmLabel="Replace code"
          onConfirm={regeneration.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
