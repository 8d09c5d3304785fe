import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewProps } from '@/adapters/map';
import { useServices } from '@/hooks/useServices';
import { goBack } from '@/utils/navigation';

import { Badge, type BadgeProps } from './Badge';
import { IconButton } from './IconButton';
import { MapSheetHandle, SHEET_FRACTIONS } from './MapSheetHandle';
import { OfflineBanner } from './OfflineBanner';
import { ActionBar } from './Screen';

const INITIAL_SHEET_INDEX = 1;
const CONTROLS_HEIGHT = 60;
const SNAP_POINTS = SHEET_FRACTIONS.map((fraction) => `${fraction * 100}%`);

interface MapScreenProps {
  map: MapViewProps;
  status?: BadgeProps;
  /** The sheet's content, which starts with the key figure. */
  children: ReactNode;
  footer: ReactNode;
  onRecenter(): void;
}

/** A full-screen map under a draggable sheet, with pinned actions. */
export function MapScreen({
  map,
  status,
  children,
  footer,
  onRecenter,
}: MapScreenProps): ReactNode {
  const { MapView } = useServices().adapters;
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const [sheetIndex, setSheetIndex] = useState(INITIAL_SHEET_INDEX);
  const topInset = insets.top + CONTROLS_HEIGHT;
  const coveredFraction = SHEET_FRACTIONS[sheetIndex === 0 ? 0 : INITIAL_SHEET_INDEX];

  return (
    <View className="flex-1 bg-white">
      <View className="flex-1" onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        <MapView
          {...map}
          insets={{ top: topInset, bottom: Math.max(0, height - topInset) * coveredFraction }}
        />
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 flex-row items-center justify-between"
          style={{ top: insets.top + 8 }}
        >
          <IconButton variant="floating" icon={ChevronLeft} label="Back" onPress={goBack} />
          <View>{status && <Badge {...status} />}</View>
          <IconButton
            variant="floating"
            icon={LocateFixed}
            label="Recentre map"
            onPress={onRecenter}
          />
        </View>
        <BottomSheet
          // Otherwise VoiceOver treats the sheet as one element and skips its content.
          accessible={false}
          index={INITIAL_SHEET_INDEX}
          snapPoints={SNAP_POINTS}
          topInset={topInset}
          enableDynamicSizing={false}
          animateOnMount={false}
          handleComponent={MapSheetHandle}
          backgroundStyle={{ borderRadius: 20 }}
          onChange={setSheetIndex}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-3 px-5 pb-6">{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <OfflineBanner />
      <ActionBar bottomInset={insets.bottom}>{footer}</ActionBar>
    </View>
  );
}
