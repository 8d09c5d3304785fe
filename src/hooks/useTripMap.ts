import type { MapPin, MapViewProps } from '@/adapters/map';
import type { Ping, TripPlan } from '@/types/api';
import { getStartPoint, toPosition } from '@/utils/geo';

import { useFittedCamera } from './useFittedCamera';
import { useBreadcrumb } from './useTrips';
import { useWalk } from './useWalks';

/** A trip's start point, breadcrumb, last location and linked walk. */
export function useTripMap(
  tripId: string,
  plan: Pick<TripPlan, 'start_lat' | 'start_lng' | 'walk_id'>,
  lastPing: Ping | null,
): { map: MapViewProps; recenterMap(): void } {
  const route = useWalk(plan.walk_id).data?.route?.coordinates ?? [];
  const breadcrumb = useBreadcrumb(tripId, lastPing);
  const pins: MapPin[] = [{ kind: 'start', ...getStartPoint(plan) }];
  if (lastPing) pins.push({ kind: 'latest', lat: lastPing.lat, lng: lastPing.lng });
  const { camera, recenterMap } = useFittedCamera([
    ...route.flat(),
    ...breadcrumb,
    ...pins.map(toPosition),
  ]);
  return { map: { camera, route, breadcrumb, pins }, recenterMap };
}
