import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';
import { TRIP_COMMAND_KEY } from '@/hooks/useTripCommand';
import type { OpenTrip } from '@/types/queue';

import { EndTripButton } from './EndTripButton';

/** Checks in, or retries a check-in that is still queued. */
export function CheckInButton({ trip }: { trip: OpenTrip }): ReactNode {
  const { queue } = useServices();
  const retry = useMutation({ mutationFn: () => queue.flushEntries() });
  const isSending = useIsMutating({ mutationKey: TRIP_COMMAND_KEY }) > 0 || retry.isPending;

  if (!trip.isEndQueued) return <EndTripButton trip={trip} kind="check-in" />;
  return (
    <Button label="Try sending again" busyLabel={isSending && 'Sending…'} onPress={retry.mutate} />
  );
}
