import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { MINUTE_MS } from '@/constants/time';
import { queryKeys } from '@/services/queryCache';
import type { Ping, Trip } from '@/types/api';
import type { Position } from '@/types/geo';
import type { OpenTrip } from '@/types/queue';
import { toPosition } from '@/utils/geo';
import { deriveOpenTrip } from '@/utils/openTrip';

import { useAccountEntries } from './useAccountEntries';
import { useServices } from './useServices';

const RECENT_TRIP_COUNT = 5;
/** More than are shown, because deleted plans are listed as ended trips too. */
const ENDED_TRIP_PAGE_SIZE = 20;

/** Planned trips and the open one. */
export function useCurrentTrips(): UseQueryResult<Trip[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.currentTrips,
    queryFn: () => api.trips.listTrips('current'),
    refetchInterval: MINUTE_MS,
  });
}

export function useRecentTrips(): UseQueryResult<Trip[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.endedTrips,
    queryFn: () => api.trips.listTrips('ended', ENDED_TRIP_PAGE_SIZE),
    select: (trips) => trips.filter((trip) => trip.started_at).slice(0, RECENT_TRIP_COUNT),
  });
}

export function useOpenTrip(): OpenTrip | null {
  const trips = useCurrentTrips().data;
  const commands = useAccountEntries(useServices().stores.commands);
  return useMemo(() => deriveOpenTrip(trips ?? [], commands), [trips, commands]);
}

/** Omits a plan whose start is queued. */
export function usePlannedTrips(): Trip[] {
  const trips = useCurrentTrips().data ?? [];
  const commands = useAccountEntries(useServices().stores.commands);
  return trips.filter(
    (trip) => trip.status === 'planned' && !commands.some((command) => command.tripId === trip.id),
  );
}

/** The trip's pings, oldest first. It refetches when `lastPing` changes. */
export function useBreadcrumb(tripId: string, lastPing: Ping | null): Position[] {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: [...queryKeys.pings, tripId, lastPing?.id],
    queryFn: async () => (await api.trips.listPings(tripId)).map(toPosition).reverse(),
    enabled: lastPing !== null,
    placeholderData: keepPreviousData,
  });
  return data ?? [];
}
