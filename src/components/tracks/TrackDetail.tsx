import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FigureRow } from '@/components/ui/Facts';
import { MapScreen } from '@/components/ui/MapScreen';
import { TAG_LABELS } from '@/constants/walks';
import { useFittedCamera } from '@/hooks/useFittedCamera';
import { useServices } from '@/hooks/useServices';
import { useDeleteTrack, useExportGpx } from '@/hooks/useTracks';
import { useOpenPlanner } from '@/hooks/useTripPlanForm';
import type { Track } from '@/types/api';
import { formatDistance, formatNameList } from '@/utils/formatText';
import { formatDateWithYear, formatElapsedTime } from '@/utils/formatTime';
import { goBack } from '@/utils/navigation';
import { buildFormFromTrack } from '@/utils/tripForm';

import { EditTrackSheet } from './EditTrackSheet';

export function TrackDetail({ track }: { track: Track }): ReactNode {
  const { clock } = useServices();
  const openPlanner = useOpenPlanner();
  const gpxExport = useExportGpx(track);
  const deletion = useDeleteTrack(track.id);
  const [openModal, setOpenModal] = useState<'edit' | 'delete' | null>(null);
  const route = track.route.coordinates;
  const { camera, recenterMap } = useFittedCamera(route.flat());

  return (
    <>
      <MapScreen
        map={{ camera, route, pins: [{ kind: 'start', lat: track.lat, lng: track.lng }] }}
        footer={
          <Button
            label="Plan trip here"
            onPress={() => openPlanner(buildFormFromTrack(track, clock.getNow()))}
          />
        }
        onRecenter={recenterMap}
      >
        <AppText role="heading" variant="status">
          {track.name}
        </AppText>
        <FigureRow
          facts={[
            { label: 'Length', value: formatDistance(track.length_km) },
            {
              label: 'Duration',
              value: formatElapsedTime(track.started_at, track.ended_at) ?? 'Unknown',
            },
            {
              label: track.started_at ? 'Recorded' : 'Imported',
              value: formatDateWithYear(track.started_at ?? track.created_at),
            },
          ]}
        />
        {track.good_for.length > 0 && (
          <AppText color="secondary">
            Good for {formatNameList(track.good_for.map((tag) => TAG_LABELS[tag].toLowerCase()))}
          </AppText>
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            className="grow"
            variant="tinted"
            icon={Pencil}
            label="Rename or tag"
            onPress={() => setOpenModal('edit')}
          />
          <Button
            className="grow"
            variant="tinted"
            icon={Share2}
            label="Export GPX"
            busyLabel={gpxExport.isPending && 'Exporting…'}
            onPress={gpxExport.mutate}
          />
        </View>
        <Button
          variant="dangerText"
          label="Delete track"
          busyLabel={deletion.isPending && 'Deleting…'}
          onPress={() => setOpenModal('delete')}
        />
      </MapScreen>
      {openModal === 'edit' && <EditTrackSheet track={track} onClose={() => setOpenModal(null)} />}
      {openModal === 'delete' && (
        <ConfirmDialog
          isDestructive
          title="Delete this track?"
          body={`“${track.name}” will be gone for good.`}
          confirmLabel="Delete"
          onConfirm={() => deletion.mutate(undefined, { onSuccess: goBack })}
          onClose={() => setOpenModal(null)}
        />
      )}
    </>
  );
}
