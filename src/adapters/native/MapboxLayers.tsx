import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { type ReactNode, useMemo, useRef } from 'react';

import { colors } from '@/constants/theme';
import type { LatLng, Position } from '@/types/geo';
import { toPosition } from '@/utils/geo';
import { logError } from '@/utils/logError';

import { type MapPin, PIN_COLORS } from '../map';

const ROUND_LINE = { lineCap: 'round', lineJoin: 'round' } as const;
const WHITE_OUTLINE = { circleStrokeColor: colors.white, circleStrokeWidth: 3 };

export function RouteLayers({ route }: { route: Position[][] }): ReactNode {
  return (
    <ShapeSource id="route" shape={buildLineFeatures(route)}>
      <LineLayer
        id="route-casing"
        style={{ ...ROUND_LINE, lineColor: colors.map.casing, lineWidth: 8 }}
      />
      <LineLayer
        id="route-line"
        style={{ ...ROUND_LINE, lineColor: colors.map.route, lineWidth: 5 }}
      />
    </ShapeSource>
  );
}

export function BreadcrumbLayer({ breadcrumb }: { breadcrumb: Position[] }): ReactNode {
  return (
    <ShapeSource id="breadcrumb" shape={buildLineFeatures([breadcrumb])}>
      <LineLayer
        id="breadcrumb-line"
        style={{
          ...ROUND_LINE,
          lineColor: colors.ink.DEFAULT,
          lineWidth: 3,
          lineDasharray: [1, 2],
        }}
      />
    </ShapeSource>
  );
}

export function PinLayer({ pins }: { pins: MapPin[] }): ReactNode {
  const coloredPins = pins.map((pin) => ({ ...pin, color: PIN_COLORS[pin.kind] }));
  return (
    <ShapeSource id="pins" shape={buildPointFeatures(coloredPins)}>
      <CircleLayer
        id="pin-circles"
        style={{ ...WHITE_OUTLINE, circleRadius: 9, circleColor: ['get', 'color'] }}
      />
    </ShapeSource>
  );
}

interface ClusterLayersProps {
  points: (LatLng & { id: string })[];
  onPointPress?(id: string): void;
  onClusterPress(center: GeoJSON.Position, expansionZoom: number): void;
}

export function ClusterLayers({
  points,
  onPointPress,
  onClusterPress,
}: ClusterLayersProps): ReactNode {
  const sourceRef = useRef<ShapeSource>(null);
  const shape = useMemo(() => buildPointFeatures(points), [points]);

  function handlePress(feature: GeoJSON.Feature | undefined): void {
    if (feature?.geometry.type !== 'Point') return;
    if (!feature.properties?.cluster) return onPointPress?.(feature.properties?.id);
    const center = feature.geometry.coordinates;
    sourceRef.current
      ?.getClusterExpansionZoom(feature)
      .then((zoom) => onClusterPress(center, zoom), logError);
  }

  return (
    <ShapeSource
      id="points"
      ref={sourceRef}
      shape={shape}
      cluster
      onPress={({ features }) => handlePress(features[0])}
    >
      <CircleLayer
        id="point-circles"
        style={{
          ...WHITE_OUTLINE,
          circleColor: colors.brand.DEFAULT,
          circleRadius: ['case', ['has', 'point_count'], 16, 7],
        }}
      />
      <SymbolLayer
        id="cluster-counts"
        filter={['has', 'point_count']}
        style={{
          textField: ['get', 'point_count_abbreviated'],
          textSize: 12,
          textColor: colors.white,
          textAllowOverlap: true,
        }}
      />
    </ShapeSource>
  );
}

function buildLineFeatures(lines: Position[][]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: lines
      .filter((line) => line.length >= 2)
      .map((coordinates) => ({
        type: 'Feature',
        properties: {},
        geometry: { type: 'LineString', coordinates },
      })),
  };
}

function buildPointFeatures(points: LatLng[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: points.map((point) => ({
      type: 'Feature',
      properties: point,
      geometry: { type: 'Point', coordinates: toPosition(point) },
    })),
  };
}
