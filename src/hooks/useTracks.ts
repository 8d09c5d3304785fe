import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { MAX_GPX_BYTES } from '@/constants/limits';
import { queryKeys } from '@/services/queryCache';
import type { Schemas, Track } from '@/types/api';
import type { Search } from '@/types/search';
import { UserFacingError } from '@/utils/apiError';

import { type PagedSearch, usePagedSearch } from './usePagedSearch';
import { useServices } from './useServices';
import { useToast } from './useToast';

export function useTrackSearch(search: Search): PagedSearch<Track> {
  const { api } = useServices();
  return usePagedSearch([...queryKeys.trackSearch, search], (offset) =>
    api.tracks.searchTracks(search, offset),
  );
}

export function useTrack(trackId: string): UseQueryResult<Track> {
  const { api } = useServices();
  return useQuery({ queryKey: getTrackKey(trackId), queryFn: () => api.tracks.getTrack(trackId) });
}

export function useUpdateTrack(
  trackId: string,
): UseMutationResult<Track, unknown, Schemas['TrackPatch']> {
  const { api, cache } = useServices();
  return useMutation({
    mutationFn: (patch) => api.tracks.updateTrack(trackId, patch),
    onSuccess(track) {
      cache.client.setQueryData(getTrackKey(trackId), track);
      cache.refetchQueries(queryKeys.trackSearch);
    },
  });
}

export function useDeleteTrack(trackId: string): UseMutationResult<void, unknown, void> {
  const { api, cache } = useServices();
  return useMutation({
    mutationFn: () => api.tracks.deleteTrack(trackId),
    onSuccess: () => cache.client.invalidateQueries({ queryKey: queryKeys.trackSearch }),
    onError: useToast().showError,
  });
}

/** The result is null when the user cancels the picker. */
export function useImportGpx(): UseMutationResult<Track | null, unknown, void> {
  const { adapters, api, cache } = useServices();
  return useMutation({
    async mutationFn() {
      const file = await adapters.filePicker.pickGpxFile();
      if ((file?.sizeBytes ?? 0) > MAX_GPX_BYTES)
        throw new UserFacingError('A GPX file can be up to 25 MB.');
      return file && api.tracks.importGpx(file);
    },
    onSuccess: () => cache.refetchQueries(queryKeys.trackSearch),
    onError: useToast().showError,
  });
}

export function useExportGpx(track: Track): UseMutationResult<void, unknown, void> {
  const { adapters, api } = useServices();
  return useMutation({
    mutationFn: async () =>
      adapters.sharing.shareFile({
        name: `${track.name.match(/\w+/g)?.join('-') ?? 'track'}.gpx`,
        mimeType: 'application/gpx+xml',
        content: await api.tracks.exportGpx(track.id),
      }),
    onError: useToast().showError,
  });
}

function getTrackKey(trackId: string): unknown[] {
  return [...queryKeys.tracks, 'detail', trackId];
}
