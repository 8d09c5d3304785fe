import { colors } from '@/constants/theme';
import type { LatLng, Position } from '@/types/geo';
import type { MapCamera } from '@/utils/mapCamera';

export interface MapPin extends LatLng {
  kind: 'start' | 'latest';
}

export interface MapViewProps {
  /** The map moves whenever this is a different object. */
  camera: MapCamera;
  /** Parts of the map that other views cover, in points. */
  insets?: { top: number; bottom: number };
  pins?: MapPin[];
  /** A walk or track, drawn solid. */
  route?: Position[][];
  /** A trip's pings, drawn dashed because the path between them is unknown. */
  breadcrumb?: Position[];
  clusteredPoints?: (LatLng & { id: string })[];
  /** Disables gestures, for a map inside a scroll view. */
  isStatic?: boolean;
  onPress?(position: LatLng): void;
  onPointPress?(id: string): void;
  onCenterChange?(center: LatLng): void;
}

export const PIN_COLORS: Record<MapPin['kind'], string> = {
  start: colors.success.DEFAULT,
  latest: colors.danger.DEFAULT,
};

export const MAP_PADDING = 32;
