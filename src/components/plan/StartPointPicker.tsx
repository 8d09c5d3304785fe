import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useRequestPosition } from '@/hooks/useLocation';
import { useServices } from '@/hooks/useServices';
import type { WalkSummary } from '@/types/api';
import type { LatLng } from '@/types/geo';
import { describeError } from '@/utils/apiError';
import { formatCoordinates } from '@/utils/formatText';
import { roundLatLng } from '@/utils/geo';
import { ZOOM } from '@/utils/mapCamera';

import { PlaceResults } from './PlaceResults';

interface StartPointPickerProps {
  initialPoint: LatLng | null;
  /** Where the map opens when there is no point yet. */
  defaultCenter: LatLng;
  onChoose(point: LatLng, walk: WalkSummary | undefined): void;
  onClose(): void;
}

/** Search and the current location work without map tiles. */
export function StartPointPicker({
  initialPoint,
  defaultCenter,
  onChoose,
  onClose,
}: StartPointPickerProps): ReactNode {
  const { MapView } = useServices().adapters;
  const positionRequest = useRequestPosition();
  const [text, setText] = useState('');
  const [point, setPoint] = useState(initialPoint);
  const [walk, setWalk] = useState<WalkSummary>();
  const [camera, setCamera] = useState({ center: initialPoint ?? defaultCenter, zoom: ZOOM.town });

  function selectPlace(place: LatLng, selectedWalk?: WalkSummary): void {
    Keyboard.dismiss();
    setText('');
    setPoint(place);
    setWalk(selectedWalk);
    setCamera({ center: place, zoom: ZOOM.street });
  }

  const footer = (
    <>
      {walk && (
        <AppText variant="strong" numberOfLines={1}>
          {walk.name}
        </AppText>
      )}
      <AppText color="secondary">
        {point ? formatCoordinates(point) : 'Tap the map, search, or use your location.'}
      </AppText>
      {positionRequest.isError && <FieldError message={describeError(positionRequest.error)} />}
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="tinted"
          icon={LocateFixed}
          label="My location"
          busyLabel={positionRequest.isPending && 'Locating…'}
          onPress={() =>
            positionRequest.mutate(undefined, { onSuccess: (position) => selectPlace(position) })
          }
        />
        <Button
          className="flex-1"
          label="Use this point"
          isDisabled={!point}
          onPress={() => point && onChoose(roundLatLng(point, 6), walk)}
        />
      </View>
    </>
  );

  return (
    <Overlay onClose={onClose}>
      <Screen title="Start point" isScrollable={false} footer={footer} onBack={onClose}>
        <View className="px-5 pb-3">
          <SearchField label="Find a walk or town" value={text} onChange={setText} />
        </View>
        {text.trim() ? (
          <PlaceResults text={text} onSelect={selectPlace} />
        ) : (
          <MapView
            camera={camera}
            pins={point ? [{ kind: 'start', lat: point.lat, lng: point.lng }] : []}
            onPress={setPoint}
          />
        )}
      </Screen>
    </Overlay>
  );
}
