import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { findLocationProblem } from '@/components/permissions/findLocationProblem';
import { QueuedTrackRow, TrackRow } from '@/components/tracks/TrackRow';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { useAccountEntries } from '@/hooks/useAccountEntries';
import { useDeviceState, useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useImportGpx, useTrackSearch } from '@/hooks/useTracks';

export default function TracksScreen(): ReactNode {
  const { stores, recorder } = useServices();
  const toast = useToast();
  const tracks = useTrackSearch({});
  const queuedTracks = useAccountEntries(stores.tracks).filter(
    ({ id }) => !tracks.data?.items.some((track) => track.id === id),
  );
  const isRecording = useStore(stores.recording) !== null;
  const locationProblem = findLocationProblem(useDeviceState('locationAccess'));
  const gpxImport = useImportGpx();

  async function openRecording(): Promise<void> {
    // With a problem, the next screen explains it before recording starts.
    if (!locationProblem) await recorder.startRecording();
    router.push('/tracks/record');
  }

  const importButton = (
    <Button
      variant="text"
      label="Import GPX"
      busyLabel={gpxImport.isPending && 'Importing…'}
      onPress={() =>
        gpxImport.mutate(undefined, {
          onSuccess: (track) => track && router.push(`/tracks/${track.id}`),
        })
      }
    />
  );
  const header = (
    <View className="gap-2 pt-2">
      {queuedTracks.map((track) => (
        <RowCard key={track.id}>
          <QueuedTrackRow track={track} />
        </RowCard>
      ))}
      <QueryStatus query={tracks} subject="your tracks" />
      {tracks.data?.total_count === 0 && queuedTracks.length === 0 && (
        <EmptyState
          icon={Route}
          title="Record your first track"
          body="Keep a private record of where you went. It works with the screen off and without signal."
        />
      )}
    </View>
  );

  return (
    <Screen
      title="Tracks"
      isTab
      isScrollable={false}
      headerAction={importButton}
      footer={
        !isRecording && (
          <Button
            icon={CircleDot}
            label="Record"
            onPress={() => openRecording().catch(toast.showError)}
          />
        )
      }
    >
      <PagedList
        items={tracks.data?.items}
        search={tracks}
        header={header}
        renderRow={(track) => <TrackRow track={track} />}
      />
    </Screen>
  );
}
