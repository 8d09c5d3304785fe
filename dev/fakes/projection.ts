import { MAP_PADDING } from '@/adapters/map';
import type { LatLng } from '@/types/geo';
import { getCenter, toRadians } from '@/utils/geo';
import type { MapCamera } from '@/utils/mapCamera';

const TILE_SIZE = 512;

export interface Point {
  x: number;
  y: number;
}

/** The part of the map that no other view covers, in points. */
export interface Frame {
  top: number;
  width: number;
  height: number;
}

/** An equirectangular projection around the camera's centre. */
export class Projection {
  readonly center: LatLng;
  readonly zoom: number;
  private readonly origin: Point;
  private readonly pointsPerDegree: Point;

  constructor(camera: MapCamera, frame: Frame) {
    this.center = 'center' in camera ? camera.center : getCenter(camera);
    const latitudeStretch = 1 / Math.cos(toRadians(this.center.lat));
    const scale =
      'center' in camera
        ? (TILE_SIZE * 2 ** camera.zoom) / 360
        : Math.min(
            Math.max(1, frame.width - 2 * MAP_PADDING) /
              (camera.northEast.lng - camera.southWest.lng),
            Math.max(1, frame.height - 2 * MAP_PADDING) /
              ((camera.northEast.lat - camera.southWest.lat) * latitudeStretch),
          );
    this.zoom = Math.log2((scale * 360) / TILE_SIZE);
    this.origin = { x: frame.width / 2, y: frame.top + frame.height / 2 };
    this.pointsPerDegree = { x: scale, y: -scale * latitudeStretch };
  }

  toPoint({ lat, lng }: LatLng): Point {
    return {
      x: this.origin.x + (lng - this.center.lng) * this.pointsPerDegree.x,
      y: this.origin.y + (lat - this.center.lat) * this.pointsPerDegree.y,
    };
  }

  toLatLng({ x, y }: Point): LatLng {
    return {
      lat: this.center.lat + (y - this.origin.y) / this.pointsPerDegree.y,
      lng: this.center.lng + (x - this.origin.x) / this.pointsPerDegree.x,
    };
  }
}
