import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LocationNotice } from '@/components/permissions/LocationNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FigureRow } from '@/components/ui/Facts';
import { MapScreen } from '@/components/ui/MapScreen';
import { MAX_TRACK_ACCURACY_M } from '@/constants/limits';
import { useFittedCamera } from '@/hooks/useFittedCamera';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { formatDistance } from '@/utils/formatText';
import { toLatLng } from '@/utils/geo';

import { ElapsedTime } from './ElapsedTime';

const TOO_SHORT_TEXT = `Track not saved: it needs at least two locations accurate to ${MAX_TRACK_ACCURACY_M} m.`;

export function LiveRecording({ startedAt }: { startedAt: number }): ReactNode {
  const { stores, recorder, queue } = useServices();
  const toast = useToast();
  const { pointCount, lengthKm, previewLine } = useStore(stores.recordingProgress);
  const { camera, recenterMap } = useFittedCamera(previewLine);
  const stop = useMutation({
    mutationFn: () => recorder.stopRecording(),
    onSuccess(isSaved) {
      if (isSaved) void queue.flushEntries();
      else toast.showWarning(TOO_SHORT_TEXT);
      router.dismissTo('/tracks');
    },
    onError: toast.showError,
  });

  const pins = previewLine
    .slice(-1)
    .map((position) => ({ kind: 'latest' as const, ...toLatLng(position) }));
  return (
    <MapScreen
      map={{ camera, route: [previewLine], pins }}
      status={
        pointCount > 0
          ? { label: 'Recording', tone: 'success' }
          : { label: 'Waiting for GPS', tone: 'warning' }
      }
      footer={
        <Button
          icon={Square}
          label="Stop and save"
          busyLabel={stop.isPending && 'Saving…'}
          onPress={stop.mutate}
        />
      }
      onRecenter={recenterMap}
    >
      <FigureRow
        variant="figure"
        facts={[
          { label: 'Distance', value: formatDistance(lengthKm) },
          { label: 'Time', value: <ElapsedTime startedAt={startedAt} /> },
        ]}
      />
      <LocationNotice />
      <AppText color="secondary">
        Recording continues with the screen off and without signal. It doesn't alert anyone: start a
        trip for that.
      </AppText>
    </MapScreen>
  );
}
