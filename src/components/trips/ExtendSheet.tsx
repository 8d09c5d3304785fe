import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { MINUTE_MS } from '@/constants/time';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useTripCommand } from '@/hooks/useTripCommand';
import type { OpenTrip } from '@/types/queue';
import { formatTimeAndDay, toIsoString } from '@/utils/formatTime';
import { findDueTimeError, getExtensionBase } from '@/utils/openTrip';

import { DueTimePicker } from './DueTimePicker';

const PRESET_MINUTES = [30, 60, 120] as const;

export function ExtendSheet({ trip, onClose }: { trip: OpenTrip; onClose(): void }): ReactNode {
  const { clock } = useServices();
  const toast = useToast();
  const command = useTripCommand(trip.plan.id);
  const [baseTime] = useState(() => getExtensionBase(trip, clock.getNow()));
  const [dueTime, setDueTime] = useState(baseTime + PRESET_MINUTES[0] * MINUTE_MS);
  const [error, setError] = useState<string | null>(null);

  async function extendTrip(): Promise<void> {
    const now = clock.getNow();
    const dueTimeError = findDueTimeError(dueTime, now);
    if (dueTimeError) return setError(dueTimeError);
    if (dueTime <= baseTime) return setError('Choose a time after your current due time');

    const outcome = await command.mutateAsync({ kind: 'extend', dueAt: toIsoString(dueTime) });
    if (outcome.status === 'confirmed')
      toast.showSuccess(`Extended to ${formatTimeAndDay(dueTime, now)}.`);
    onClose();
  }

  return (
    <Sheet
      title="Need more time?"
      onClose={onClose}
      footer={
        <Button
          label="Extend trip"
          busyLabel={command.isPending && 'Sending…'}
          onPress={extendTrip}
        />
      }
    >
      <DueTimePicker
        label="New due time"
        value={dueTime}
        presets={PRESET_MINUTES.map((minutes) => ({
          label: `+${minutes} min`,
          time: baseTime + minutes * MINUTE_MS,
        }))}
        error={error ?? undefined}
        onChange={(time) => {
          setDueTime(time);
          setError(null);
        }}
      />
    </Sheet>
  );
}
