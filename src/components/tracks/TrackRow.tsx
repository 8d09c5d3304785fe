import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { Track } from '@/types/api';
import type { QueuedTrack } from '@/types/queue';
import { formatDistance, formatDistanceAway, joinDetails } from '@/utils/formatText';
import { formatDateWithYear, formatElapsedTime } from '@/utils/formatTime';

import { RouteThumbnail } from './RouteThumbnail';

export function TrackRow({ track }: { track: Track }): ReactNode {
  const figures = joinDetails(
    formatDistance(track.length_km),
    formatElapsedTime(track.started_at, track.ended_at),
  );
  const context = joinDetails(
    formatDateWithYear(track.started_at ?? track.created_at),
    formatDistanceAway(track.distance_km),
  );
  return (
    <ListRow
      leading={<RouteThumbnail route={track.route.coordinates} />}
      title={track.name}
      subtitle={`${figures}\n${context}`}
      onPress={() => router.push(`/tracks/${track.id}`)}
    />
  );
}

export function QueuedTrackRow({ track }: { track: QueuedTrack }): ReactNode {
  const figures = joinDetails(
    formatDistance(track.lengthKm),
    formatElapsedTime(track.startedAt, track.endedAt),
  );
  return (
    <ListRow
      leading={<RouteThumbnail route={[track.previewLine]} />}
      title={track.name}
      subtitle={`${figures}\n${joinDetails(formatDateWithYear(track.startedAt), 'Not uploaded yet')}`}
      subtitleColor="warning"
    />
  );
}
