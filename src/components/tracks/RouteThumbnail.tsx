import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { Position } from '@/types/geo';
import { getBounds, getCenter, toRadians } from '@/utils/geo';

const SIZE = 56;
const DRAWING_SIZE = 40;

export function RouteThumbnail({ route }: { route: Position[][] }): ReactNode {
  const bounds = getBounds(route.flat());
  const center = getCenter(bounds);
  const longitudeScale = Math.cos(toRadians(center.lat));
  const extent = Math.max(
    bounds.northEast.lat - bounds.southWest.lat,
    (bounds.northEast.lng - bounds.southWest.lng) * longitudeScale,
  );
  const scale = extent > 0 ? DRAWING_SIZE / extent : 0;
  const projectPosition = ([lng, lat]: Position): string =>
    `${SIZE / 2 + (lng - center.lng) * longitudeScale * scale},${SIZE / 2 - (lat - center.lat) * scale}`;

  return (
    <View aria-hidden className="rounded-xl bg-brand-tint">
      <Svg width={SIZE} height={SIZE}>
        <Path
          d={route.map((line) => `M${line.map(projectPosition).join('L')}`).join('')}
          fill="none"
          stroke={colors.brand.DEFAULT}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
