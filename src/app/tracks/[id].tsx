import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TrackDetail } from '@/components/tracks/TrackDetail';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { useTrack } from '@/hooks/useTracks';

export default function TrackDetailScreen(): ReactNode {
  const track = useTrack(useLocalSearchParams<{ id: string }>().id);
  if (track.data) return <TrackDetail track={track.data} />;
  return (
    <Screen title="Track">
      <QueryStatus query={track} subject="this track" />
    </Screen>
  );
}
