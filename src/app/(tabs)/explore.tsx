import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { ResultList } from '@/components/explore/ResultList';
import { SearchFilters } from '@/components/explore/SearchFilters';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { DEFAULT_MAP_CENTER } from '@/constants/walks';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useCurrentPosition, useRequestPosition } from '@/hooks/useLocation';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useWalkMarkers } from '@/hooks/useWalks';
import type { SortOrder, Tag } from '@/types/api';
import type { LatLng } from '@/types/geo';
import { roundLatLng, toPosition } from '@/utils/geo';
import { fitCamera, type MapCamera, ZOOM } from '@/utils/mapCamera';

const DEFAULT_CAMERA = { center: DEFAULT_MAP_CENTER, zoom: ZOOM.region };
/** Keeps fitted markers clear of the location button. */
const MAP_INSETS = { top: 40, bottom: 0 };
/** About 100 m: enough to sort by, without sending an exact position. */
const ORIGIN_DECIMAL_COUNT = 3;

export default function ExploreScreen(): ReactNode {
  const { MapView } = useServices().adapters;
  const toast = useToast();
  const [text, setText] = useState('');
  const [tags, setTags] = useState<Tag[]>([]);
  const [sort, setSort] = useState<SortOrder>('distance');
  const [camera, setCamera] = useState<MapCamera>(DEFAULT_CAMERA);
  const [mapCenter, setMapCenter] = useState(DEFAULT_MAP_CENTER);
  /** The search text at the time that the user last chose where to centre the map. */
  const [placeSearchText, setPlaceSearchText] = useState('');
  const position = useCurrentPosition();
  const positionRequest = useRequestPosition();
  if (position && camera === DEFAULT_CAMERA) setCamera({ center: position, zoom: ZOOM.region });

  const origin = roundLatLng(position ?? mapCenter, ORIGIN_DECIMAL_COUNT);
  const search = { text: useDebouncedValue(text.trim()), tags, sort, origin };
  const markers = useWalkMarkers(search).data;
  const [previousMarkers, setPreviousMarkers] = useState(markers);
  if (markers !== previousMarkers) {
    setPreviousMarkers(markers);
    // Without a position, distances follow the map's centre, so only the user moves the map.
    if (position && search.text && search.text !== placeSearchText && markers?.length)
      setCamera(fitCamera(markers.map(toPosition)));
  }

  function centerMap(center: LatLng): void {
    Keyboard.dismiss();
    setCamera({ center, zoom: ZOOM.town });
    // A blank map reports no centre of its own.
    setMapCenter(center);
    setPlaceSearchText(search.text);
  }

  function clearFilters(): void {
    setText('');
    setTags([]);
  }

  return (
    <Screen title="Explore" isTab isScrollable={false}>
      <View className="px-5 py-1">
        <SearchField label="Search walks, tracks and towns" value={text} onChange={setText} />
      </View>
      <SearchFilters sort={sort} tags={tags} onSortChange={setSort} onTagsChange={setTags} />
      <View className="mt-1 h-[28%]">
        <MapView
          camera={camera}
          insets={MAP_INSETS}
          clusteredPoints={markers}
          onPointPress={(id) => router.push(`/walks/${id}`)}
          onCenterChange={setMapCenter}
        />
        <View className="absolute right-3 top-3">
          <IconButton
            variant="floating"
            icon={LocateFixed}
            label="Go to my location"
            onPress={() =>
              positionRequest.mutate(undefined, { onSuccess: centerMap, onError: toast.showError })
            }
          />
        </View>
      </View>
      <ResultList search={search} onTownSelect={centerMap} onClearFilters={clearFilters} />
    </Screen>
  );
}
