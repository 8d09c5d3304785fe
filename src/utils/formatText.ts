import type { LatLng } from '@/types/geo';

/** "1 walk" or "1,861 walks" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-AU')} ${count === 1 ? singular : plural}`;
}

/** "350 m", "8.1 km" or "240 km" */
export function formatDistance(distanceKm: number): string {
  const distanceM = Math.round(distanceKm * 1000);
  if (distanceM < 1000) return `${distanceM} m`;
  return `${distanceKm.toFixed(distanceKm < 100 ? 1 : 0)} km`;
}

/** Labelled decimal degrees, to about a metre. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `Latitude ${lat.toFixed(5)}, longitude ${lng.toFixed(5)}`;
}

/** "Alex", "Alex and Jo" or "Alex, Jo and Kim" */
export function formatNameList(names: string[]): string {
  return names.length <= 1
    ? names.join('')
    : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function getFirstName(displayName: string): string {
  return displayName.replace(/ .*/, '');
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function formatGrade(grade: number | null): string {
  return grade === null ? 'Not graded' : `Grade ${grade}`;
}

export function formatDistanceAway(distanceKm: number | null): string | null {
  return distanceKm === null ? null : `${formatDistance(distanceKm)} away`;
}
