import {
  Camera,
  type CameraStop,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from '@rnmapbox/maps';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors, typography } from '@/constants/theme';
import type { Position } from '@/types/geo';
import { toLatLng, toPosition } from '@/utils/geo';
import { logError } from '@/utils/logError';
import type { MapCamera } from '@/utils/mapCamera';

import { MAP_PADDING, type MapViewProps } from '../map';
import { BreadcrumbLayer, ClusterLayers, PinLayer, RouteLayers } from './MapboxLayers';

const CAMERA_ANIMATION_MS = 400;
const ORNAMENT_MARGIN = 8;

let initialization: Promise<void> | undefined;

/** Android crashes when a map is created before a token is set, so this renders none until then. */
export function MapboxMapView(props: MapViewProps): ReactNode {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  const [isInitialized, setIsInitialized] = useState(false);
  useEffect(() => {
    if (!accessToken) return;
    initialization ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
    initialization.then(() => setIsInitialized(true), logError);
  }, [accessToken]);

  if (isInitialized) return <InitializedMap {...props} />;
  return (
    <View
      style={[
        styles.blankMap,
        { paddingTop: props.insets?.top, paddingBottom: props.insets?.bottom },
      ]}
    >
      {!accessToken && <Text style={styles.blankText}>Map unavailable</Text>}
    </View>
  );
}

function InitializedMap({
  camera,
  insets: { top, bottom } = { top: 0, bottom: 0 },
  pins = [],
  route = [],
  breadcrumb = [],
  clusteredPoints,
  isStatic = false,
  onPress,
  onPointPress,
  onCenterChange,
}: MapViewProps): ReactNode {
  const cameraRef = useRef<Camera>(null);
  const cameraStop = useMemo(() => buildCameraStop(camera, top, bottom), [camera, top, bottom]);
  useEffect(() => {
    cameraRef.current?.setCamera({ ...cameraStop, animationDuration: CAMERA_ANIMATION_MS });
  }, [cameraStop]);

  return (
    <MapView
      style={styles.map}
      styleURL={StyleURL.Outdoors}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      // A SurfaceView ignores rounded corners and screen transitions on Android.
      surfaceView={false}
      // Mapbox's terms require both to stay visible.
      logoPosition={{ left: ORNAMENT_MARGIN, bottom: bottom + ORNAMENT_MARGIN }}
      attributionPosition={{ right: ORNAMENT_MARGIN, bottom: bottom + ORNAMENT_MARGIN }}
      onPress={({ geometry }) => onPress?.(toLatLng(geometry.coordinates as Position))}
      onMapIdle={({ properties }) => onCenterChange?.(toLatLng(properties.center as Position))}
    >
      <Camera ref={cameraRef} defaultSettings={cameraStop} />
      <RouteLayers route={route} />
      <BreadcrumbLayer breadcrumb={breadcrumb} />
      {clusteredPoints && (
        <ClusterLayers
          points={clusteredPoints}
          onPointPress={onPointPress}
          onClusterPress={(centerCoordinate, zoomLevel) =>
            cameraRef.current?.setCamera({
              centerCoordinate,
              zoomLevel,
              animationDuration: CAMERA_ANIMATION_MS,
            })
          }
        />
      )}
      <PinLayer pins={pins} />
    </MapView>
  );
}

function buildCameraStop(camera: MapCamera, topInset: number, bottomInset: number): CameraStop {
  const padding = {
    paddingTop: MAP_PADDING + topInset,
    paddingBottom: MAP_PADDING + bottomInset,
    paddingLeft: MAP_PADDING,
    paddingRight: MAP_PADDING,
  };
  return 'center' in camera
    ? { centerCoordinate: toPosition(camera.center), zoomLevel: camera.zoom, padding }
    : { bounds: { ne: toPosition(camera.northEast), sw: toPosition(camera.southWest) }, padding };
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  blankMap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.map.land,
  },
  blankText: { ...typography.caption, color: colors.ink.secondary },
});
