import {
  keepPreviousData,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryKeys } from '@/services/queryCache';
import type { Schemas, Walk, WalkMarker, WalkSummary } from '@/types/api';
import type { Search } from '@/types/search';
import { roundLatLng } from '@/utils/geo';

import { type PagedSearch, usePagedSearch } from './usePagedSearch';
import { useServices } from './useServices';
import { useToast } from './useToast';

export function useWalkSearch(search: Search): PagedSearch<WalkSummary> {
  const { api } = useServices();
  return usePagedSearch([...queryKeys.walks, 'search', search], (offset) =>
    api.walks.searchWalks(search, offset),
  );
}

export function useWalkMarkers({ text, tags, origin }: Search): UseQueryResult<WalkMarker[]> {
  const { api } = useServices();
  // The origin only selects the nearest few thousand, so whole degrees save refetching on a pan.
  const search = { text, tags, origin: origin && roundLatLng(origin, 0) };
  return useQuery({
    queryKey: [...queryKeys.walks, 'markers', search],
    queryFn: () => api.walks.listMarkers(search),
    placeholderData: keepPreviousData,
  });
}

export function useWalk(walkId: string | null | undefined): UseQueryResult<Walk> {
  const { api } = useServices();
  return useQuery({
    queryKey: getWalkKey(walkId),
    queryFn: walkId ? () => api.walks.getWalk(walkId) : skipToken,
  });
}

export function useRateWalk(walkId: string): UseMutationResult<Walk, unknown, Schemas['Rating']> {
  const { api, cache } = useServices();
  return useMutation({
    mutationFn: (rating) => api.walks.rateWalk(walkId, rating),
    onSuccess(walk) {
      cache.client.setQueryData(getWalkKey(walkId), walk);
      cache.refetchQueries(queryKeys.walks);
    },
  });
}

export function useAddPhoto(walkId: string): UseMutationResult<void, unknown, void> {
  const { adapters, api, cache } = useServices();
  const toast = useToast();
  return useMutation({
    async mutationFn() {
      const photo = await adapters.filePicker.pickPhoto();
      if (!photo) return;
      await api.walks.uploadPhoto(walkId, photo);
      await cache.client.invalidateQueries({ queryKey: getWalkKey(walkId) });
      toast.showSuccess('Photo added');
    },
    onError: toast.showError,
  });
}

export function useDeletePhoto(walkId: string): UseMutationResult<void, unknown, string> {
  const { api, cache } = useServices();
  return useMutation({
    mutationFn: (photoId) => api.walks.deletePhoto(photoId),
    onSuccess: () => cache.refetchQueries(getWalkKey(walkId)),
    onError: useToast().showError,
  });
}

function getWalkKey(walkId: string | null | undefined): unknown[] {
  return [...queryKeys.walks, 'detail', walkId];
}
