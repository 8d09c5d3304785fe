import { type MapViewProps, PIN_COLORS } from '@/adapters/map';
import { colors, fonts } from '@/constants/theme';
import type { LatLng, Position } from '@/types/geo';
import { toLatLng } from '@/utils/geo';
import type { MapCamera } from '@/utils/mapCamera';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg, Text } from 'react-native-svg';

import { type Point, Projection } from './projection';

const CLUSTER_RADIUS = 40;
const TAP_RADIUS = 20;
const GRID_SIZE = 48;
const LINE_STYLE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

type Cluster = Point & { ids: [string, ...string[]] };

/** Draws the real pins, lines and clusters on a grid instead of map tiles, and takes taps. */
export function FakeMapView(props: MapViewProps): ReactNode {
  const { camera, insets = { top: 0, bottom: 0 }, pins = [], route = [], breadcrumb = [] } = props;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [zoomedView, setZoomedView] = useState<{ base: MapCamera; camera: MapCamera }>();
  const frame = { top: insets.top, width, height: height - insets.top - insets.bottom };
  const projection = new Projection(
    zoomedView?.base === camera ? zoomedView.camera : camera,
    frame,
  );
  const clusters = buildClusters(props.clusteredPoints ?? [], projection, width, height);

  function handleTap(point: Point): void {
    const cluster = clusters.find((candidate) => measureDistance(candidate, point) < TAP_RADIUS);
    if (!cluster) return props.onPress?.(projection.toLatLng(point));
    if (cluster.ids.length === 1) return props.onPointPress?.(cluster.ids[0]);
    const center = projection.toLatLng(cluster);
    setZoomedView({ base: camera, camera: { center, zoom: projection.zoom + 2 } });
    props.onCenterChange?.(center);
  }

  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => !props.isStatic}
      onResponderRelease={({ nativeEvent }) =>
        handleTap({ x: nativeEvent.locationX, y: nativeEvent.locationY })
      }
    >
      <Svg width={width} height={height} style={styles.drawing}>
        <Path d={buildGridPath(width, height)} stroke={colors.white} opacity={0.6} />
        <Path
          d={buildPath(route, projection)}
          {...LINE_STYLE}
          stroke={colors.map.casing}
          strokeWidth={8}
        />
        <Path
          d={buildPath(route, projection)}
          {...LINE_STYLE}
          stroke={colors.map.route}
          strokeWidth={5}
        />
        <Path
          d={buildPath([breadcrumb], projection)}
          {...LINE_STYLE}
          stroke={colors.ink.DEFAULT}
          strokeWidth={3}
          strokeDasharray="3 6"
        />
        {clusters.map(({ x, y, ids }) => (
          <Fragment key={ids[0]}>
            <Circle
              cx={x}
              cy={y}
              r={ids.length > 1 ? 17 : 8}
              fill={colors.brand.DEFAULT}
              stroke={colors.white}
              strokeWidth={3}
            />
            {ids.length > 1 && (
              <Text
                x={x}
                y={y + 4}
                textAnchor="middle"
                fontSize={12}
                fontFamily={fonts.semibold}
                fill={colors.white}
              >
                {ids.length}
              </Text>
            )}
          </Fragment>
        ))}
        {pins.map((pin) => {
          const { x, y } = projection.toPoint(pin);
          return (
            <Circle
              key={pin.kind}
              cx={x}
              cy={y}
              r={10.5}
              fill={PIN_COLORS[pin.kind]}
              stroke={colors.white}
              strokeWidth={3}
            />
          );
        })}
        <Text
          x={8}
          y={frame.top + frame.height - 8}
          fontSize={10}
          fontFamily={fonts.regular}
          fill={colors.ink.secondary}
        >
          {`Preview map at ${projection.center.lat.toFixed(2)}, ${projection.center.lng.toFixed(2)}`}
        </Text>
      </Svg>
    </View>
  );
}

function buildClusters(
  points: (LatLng & { id: string })[],
  projection: Projection,
  width: number,
  height: number,
): Cluster[] {
  const clusters: Cluster[] = [];
  for (const { id, ...position } of points) {
    const point = projection.toPoint(position);
    if (point.x < 0 || point.x > width || point.y < 0 || point.y > height) continue;
    const cluster = clusters.find(
      (candidate) => measureDistance(candidate, point) < CLUSTER_RADIUS,
    );
    if (cluster) cluster.ids.push(id);
    else clusters.push({ ...point, ids: [id] });
  }
  return clusters;
}

function buildPath(lines: Position[][], projection: Projection): string {
  const commands = lines.flatMap((line) =>
    line.map((position, index) => {
      const { x, y } = projection.toPoint(toLatLng(position));
      return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)},${y.toFixed(1)}`;
    }),
  );
  return commands.join('');
}

function buildGridPath(width: number, height: number): string {
  const length = Math.ceil(Math.max(width, height) / GRID_SIZE);
  return Array.from(
    { length },
    (_, index) => `M${index * GRID_SIZE},0V${height}M0,${index * GRID_SIZE}H${width}`,
  ).join('');
}

function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.map.land },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
