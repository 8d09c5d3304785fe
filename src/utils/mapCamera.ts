import { DEFAULT_MAP_CENTER } from '@/constants/walks';
import type { LatLng, Position } from '@/types/geo';

import { type Bounds, getBounds, getCenter, measureDistanceM } from './geo';

export const ZOOM = { region: 8.5, town: 11, street: 14.5 };
/** Fitting a smaller area would zoom in past any useful context. */
const MIN_FITTED_DIAGONAL_M = 250;

export type MapCamera = { center: LatLng; zoom: number } | Bounds;

export function fitCamera(positions: Position[]): MapCamera {
  if (positions.length === 0) return { center: DEFAULT_MAP_CENTER, zoom: ZOOM.region };
  const bounds = getBounds(positions);
  return measureDistanceM(bounds.southWest, bounds.northEast) < MIN_FITTED_DIAGONAL_M
    ? { center: getCenter(bounds), zoom: ZOOM.street }
    : bounds;
}

/** Whether a corner of the bounds has moved by more than a tenth of their diagonal. */
export function hasExtentChanged(previousPositions: Position[], positions: Position[]): boolean {
  if (positions.length === 0) return false;
  if (previousPositions.length === 0) return true;
  const previous = getBounds(previousPositions);
  const { southWest, northEast } = getBounds(positions);
  const shiftM = Math.max(
    measureDistanceM(previous.southWest, southWest),
    measureDistanceM(previous.northEast, northEast),
  );
  return shiftM > Math.max(MIN_FITTED_DIAGONAL_M, measureDistanceM(southWest, northEast)) / 10;
}
