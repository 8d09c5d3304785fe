import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '@/adapters/map';
import { useServices } from '@/hooks/useServices';

/** A fixed map inside scrolling content. */
export function MapCard({ map }: { map: MapViewProps }): ReactNode {
  const { MapView } = useServices().adapters;
  return (
    <View className="h-48 overflow-hidden rounded-xl">
      <MapView {...map} isStatic />
    </View>
  );
}
