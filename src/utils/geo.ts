import type { LatLng, Position } from '@/types/geo';

const EARTH_RADIUS_M = 6_371_008.8;

export interface Bounds {
  southWest: LatLng;
  northEast: LatLng;
}

export function toPosition({ lat, lng }: LatLng): Position {
  return [lng, lat];
}

export function toLatLng([lng, lat]: Position): LatLng {
  return { lat, lng };
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getStartPoint(trip: { start_lat: number; start_lng: number }): LatLng {
  return { lat: trip.start_lat, lng: trip.start_lng };
}

export function roundLatLng({ lat, lng }: LatLng, decimalCount: number): LatLng {
  return { lat: Number(lat.toFixed(decimalCount)), lng: Number(lng.toFixed(decimalCount)) };
}

/** The haversine distance. */
export function measureDistanceM(from: LatLng, to: LatLng): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

export function getBounds(positions: Position[]): Bounds {
  const longitudes = positions.map(([lng]) => lng);
  const latitudes = positions.map(([, lat]) => lat);
  return {
    southWest: { lat: Math.min(...latitudes), lng: Math.min(...longitudes) },
    northEast: { lat: Math.max(...latitudes), lng: Math.max(...longitudes) },
  };
}

export function getCenter({ southWest, northEast }: Bounds): LatLng {
  return { lat: (southWest.lat + northEast.lat) / 2, lng: (southWest.lng + northEast.lng) / 2 };
}
