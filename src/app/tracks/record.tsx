import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { LocationPrimer } from '@/components/permissions/LocationPrimer';
import { LiveRecording } from '@/components/tracks/LiveRecording';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { canUseLocation } from '@/services/locationTask';
import { goBack } from '@/utils/navigation';

export default function RecordScreen(): ReactNode {
  const { stores, recorder } = useServices();
  const toast = useToast();
  const recording = useStore(stores.recording);
  const [isPrimerShown, setIsPrimerShown] = useState(recording === null);

  function startIfPossible(): void {
    const access = stores.device.getState().locationAccess;
    if (!canUseLocation(access) || access?.isApproximate) {
      toast.showWarning('Recording a track needs precise location.');
      return goBack();
    }
    recorder.startRecording().then(() => setIsPrimerShown(false), toast.showError);
  }

  if (isPrimerShown) return <LocationPrimer onDone={startIfPossible} />;
  return recording && <LiveRecording startedAt={recording.startedAt} />;
}
