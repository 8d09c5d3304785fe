import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/hooks/useToast';
import { useTripCommand } from '@/hooks/useTripCommand';
import type { OpenTrip } from '@/types/queue';

const CONTENT = {
  'check-in': {
    button: { label: "I'm back safe", icon: ShieldCheck },
    dialog: { title: 'Back safe?', confirmLabel: 'Yes, check in', cancelLabel: 'Not yet' },
    successMessage: 'Checked in. Welcome back.',
  },
  cancel: {
    button: { label: 'Cancel trip', variant: 'dangerText', className: 'flex-1' },
    dialog: {
      title: 'Cancel this trip?',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep trip',
      isDestructive: true,
    },
    successMessage: 'Trip cancelled.',
  },
} as const;

/** Asks first, because an accidental tap would switch off the alert. */
export function EndTripButton({
  trip,
  kind,
}: {
  trip: OpenTrip;
  kind: keyof typeof CONTENT;
}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const command = useTripCommand(trip.plan.id);
  const toast = useToast();
  const { button, dialog, successMessage } = CONTENT[kind];

  async function endTrip(): Promise<void> {
    const outcome = await command.mutateAsync({ kind });
    if (outcome.status === 'confirmed') toast.showSuccess(successMessage);
  }

  return (
    <>
      <Button {...button} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          {...dialog}
          body={
            trip.confirmed?.status === 'alerted'
              ? "This ends the trip and tells your contacts that you're safe."
              : 'This ends the trip and switches off its alert.'
          }
          onConfirm={endTrip}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
