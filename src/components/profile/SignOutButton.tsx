import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAccountEntries } from '@/hooks/useAccountEntries';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useOpenTrip } from '@/hooks/useTrips';
import { signOut } from '@/services/accountActions';

export function SignOutButton(): ReactNode {
  const services = useServices();
  const hasOpenTrip = useOpenTrip() !== null;
  const hasQueuedCommands = useAccountEntries(services.stores.commands).length > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () => signOut(services),
    onError: useToast().showError,
  });

  const consequences = [
    hasOpenTrip &&
      'Your trip carries on: your contacts will be alerted unless you sign in again and check in.',
    hasQueuedCommands && "A trip update hasn't been sent, and can't be until you sign in again.",
    "This phone will stop getting alerts about your contacts' trips.",
  ];
  return (
    <>
      <Button
        variant="outlined"
        label="Sign out"
        busyLabel={isPending && 'Signing out…'}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive={hasOpenTrip || hasQueuedCommands}
          title="Sign out?"
          body={consequences.filter(Boolean).join(' ')}
          confirmLabel="Yes, sign out"
          onConfirm={mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
