import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TripHeadline } from '@/components/trips/TripHeadline';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useOpenPlanner } from '@/hooks/useTripPlanForm';
import type { Trip } from '@/types/api';
import { buildFormFromPlan } from '@/utils/tripForm';

export function PlannedTripCard({ trip }: { trip: Trip }): ReactNode {
  const { api, cache } = useServices();
  const openPlanner = useOpenPlanner();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: async () => cache.storeTrip(await api.trips.sendCommand(trip.id, 'cancel')),
    onError: useToast().showError,
  });

  return (
    <Card>
      <Badge tone="warning" label="Not started — nobody will be alerted" />
      <TripHeadline plan={trip} />
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="tinted"
          label="Review and start"
          onPress={() => openPlanner(buildFormFromPlan(trip), trip.id)}
        />
        <IconButton
          icon={Trash2}
          label={`Discard ${trip.title}`}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Discard this plan?"
          body={trip.title}
          confirmLabel="Discard plan"
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
