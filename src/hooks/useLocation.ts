import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { canUseLocation } from '@/services/locationTask';
import { queryKeys } from '@/services/queryCache';
import type { LatLng } from '@/types/geo';
import { UserFacingError } from '@/utils/apiError';
import { waitAtMost } from '@/utils/async';

import { useDeviceState, useServices } from './useServices';

const POSITION_TIMEOUT_MS = 20 * SECOND_MS;

/** The phone's position, if the permission is already granted. It never prompts. */
export function useCurrentPosition(): LatLng | undefined {
  const { adapters } = useServices();
  const isAllowed = canUseLocation(useDeviceState('locationAccess'));
  const { data } = useQuery({
    queryKey: queryKeys.currentPosition,
    queryFn: () => adapters.location.getCurrentPosition(),
    enabled: isAllowed,
    staleTime: MINUTE_MS,
  });
  return isAllowed ? data : undefined;
}

/** Prompts for the permission if needed, then reads the position. */
export function useRequestPosition(): UseMutationResult<LatLng, unknown, void> {
  const { adapters, stores, cache, locationTask } = useServices();
  return useMutation({
    async mutationFn() {
      await adapters.location.requestForegroundPermission();
      await locationTask.syncUpdates();
      if (!canUseLocation(stores.device.getState().locationAccess)) {
        throw new UserFacingError('Location is off for BackBy. You can turn it on in Settings.');
      }
      const position = await waitAtMost(
        adapters.location.getCurrentPosition(),
        POSITION_TIMEOUT_MS,
      );
      if (!position) throw new UserFacingError("Couldn't find your location. Try again outdoors.");
      return position;
    },
    onSuccess: (position) => cache.client.setQueryData(queryKeys.currentPosition, position),
  });
}
